import { BehaviorSubject } from 'rxjs';
import type { ContinuedProcessingModule } from '../../../modules/continued-processing/src/ContinuedProcessingModule';
import type { BackgroundExecution } from '../../core/background/BackgroundExecution';

export function createContinuedProcessing(
  nativeModule: ContinuedProcessingModule,
): BackgroundExecution {
  const isGranted$ = new BehaviorSubject(false);
  nativeModule.addListener('onGrantChange', ({ isGranted }) => isGranted$.next(isGranted));
  return {
    isGranted$,
    async setWorkStatus(status) {
      // iOS terminates a task that makes no progress, so a waiting run holds none.
      if (!status || status.isWaiting) return nativeModule.endWork();
      await nativeModule.beginGracePeriod();
      // A task shows a Live Activity, which a plain reply does not warrant.
      if (status.stepCount === 0) return;
      await nativeModule.reportProgress(
        status.title,
        status.subtitle,
        status.stepCount,
        status.maxStepCount,
      );
    },
  };
}
