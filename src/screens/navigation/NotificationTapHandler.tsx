import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { switchMap } from 'rxjs';
import { resolveRunTarget } from '../../core/background/resolveRunTarget';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { getTargetAction } from './getTargetAction';

/** Opens the target of a tapped notification. On a cold start it waits for the navigator. */
export function NotificationTapHandler(): null {
  const { notifications, runs } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const target = useObservable(
    () =>
      notifications.pendingTarget$.pipe(
        switchMap(async (tappedTarget) => tappedTarget && resolveRunTarget(runs, tappedTarget)),
      ),
    [notifications, runs],
  );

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
