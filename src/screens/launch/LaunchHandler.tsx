import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { match } from 'ts-pattern';
import type { LaunchTarget } from '../../core/launch/appLinks';
import { useToast } from '../../ui/Toast';
import { getTargetAction } from '../navigation/getTargetAction';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

function getLaunchAction(
  target: LaunchTarget,
  currentParams: { chatId?: string } = {},
): NavigationAction {
  return (
    match(target)
      .with({ kind: 'home' }, () => StackActions.popTo('Tabs', { screen: 'Home' }))
      .with({ kind: 'tasks' }, () => StackActions.popTo('Tabs', { screen: 'Tasks' }))
      .with({ kind: 'new_task' }, () => StackActions.push('TaskEdit', {}))
      // `navigate` would replace an open chat, without storing its draft.
      .with({ kind: 'chat' }, ({ chatId }) =>
        chatId === currentParams.chatId
          ? CommonActions.navigate('Chat', { chatId })
          : StackActions.push('Chat', { chatId }),
      )
      .otherwise(getTargetAction)
  );
}

/** Opens what a link, share, widget or shortcut asked for, once onboarding has ended. */
export function LaunchHandler(): null {
  const { launch } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const showToast = useToast();
  const pendingLaunch = useObservable(() => launch.observePendingLaunch(), [launch]);

  useEffect(
    () =>
      launch.startListening((error) => {
        console.error(error);
        showToast({ message: 'Couldn’t open that. Try again.' });
      }),
    [launch, showToast],
  );

  useEffect(() => {
    if (!pendingLaunch || !navigation) return;
    let isOpened = false;
    const openWhenReady = (): void => {
      if (isOpened || !navigation.isReady()) return;
      if (navigation.getRootState()?.routes[0]?.name !== 'Tabs') return;
      isOpened = true;
      launch.clearPendingLaunch().catch(console.error);
      navigation.dispatch(
        getLaunchAction(pendingLaunch.target, navigation.getCurrentRoute()?.params),
      );
      if (pendingLaunch.notice) showToast({ message: pendingLaunch.notice });
    };
    openWhenReady();
    return navigation.addListener('state', openWhenReady);
  }, [pendingLaunch, navigation, launch, showToast]);

  return null;
}
