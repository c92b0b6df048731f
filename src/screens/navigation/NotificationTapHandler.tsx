import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { getTargetAction } from './getTargetAction';

/** Opens the target of a tapped notification. On a cold start it waits for the navigator. */
export function NotificationTapHandler(): null {
  const { notifications } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const target = useObservable(() => notifications.pendingTarget$, [notifications]);

  useEffect(() => {
    if (!target || !navigation) return;
    const openTarget = (): void => {
      notifications.clearPendingTarget();
      navigation.dispatch(getTargetAction(target));
    };
    return navigation.isReady() ? openTarget() : navigation.addListener('ready', openTarget);
  }, [target, navigation, notifications]);

  return null;
}
