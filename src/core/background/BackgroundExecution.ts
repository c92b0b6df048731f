import type { Observable } from 'rxjs';

/** What the system shows about the active runs. It can appear on the lock screen. */
export interface WorkStatus {
  title: string;
  subtitle: string;
  /** Zero while the model only writes a reply. */
  stepCount: number;
  maxStepCount: number;
  /** True when every run is paused or waits for the user. */
  isWaiting: boolean;
}

export interface BackgroundExecution {
  /** Requests execution time for `status`, and releases it for null. Only a foreground request is granted. */
  setWorkStatus(status: WorkStatus | null): Promise<void>;
  /** True while work may continue off screen. Emits the current value on subscription. */
  readonly isGranted$: Observable<boolean>;
}
