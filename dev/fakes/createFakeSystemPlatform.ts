import { BehaviorSubject, combineLatest, distinctUntilChanged, Subject } from 'rxjs';
import type {
  BackgroundExecution,
  WorkStatus,
} from '../../src/core/background/BackgroundExecution';
import type {
  AppIntents,
  IntentRequest,
  IntentResponse,
  SharedContent,
  ShareInbox,
} from '../../src/core/launch/LaunchPlatform';
import type {
  SystemWidgetName,
  SystemWidgets,
  WidgetTimeline,
} from '../../src/core/system-widgets/SystemWidgets';
import type { SystemPlatform } from '../../src/core/system/createSystemServices';

type Timelines = Partial<Record<SystemWidgetName, WidgetTimeline>>;

export interface FakeSystemPlatform extends SystemPlatform {
  readonly incomingUrl$: Subject<string>;
  readonly backgroundExecution: BackgroundExecution & {
    readonly status$: BehaviorSubject<WorkStatus | null>;
    /** False behaves like iOS before 26, or like a grant that the system revoked. */
    readonly isAvailable$: BehaviorSubject<boolean>;
  };
  readonly shareInbox: ShareInbox & { shareContent(content: SharedContent): void };
  readonly appIntents: AppIntents & {
    performIntent(request: IntentRequest): Promise<IntentResponse>;
  };
  readonly systemWidgets: SystemWidgets & {
    readonly timelines$: BehaviorSubject<Timelines>;
    readonly placedNames: Set<SystemWidgetName>;
  };
}

export function createFakeSystemPlatform(): FakeSystemPlatform {
  const incomingUrl$ = new Subject<string>();
  const status$ = new BehaviorSubject<WorkStatus | null>(null);
  const isAvailable$ = new BehaviorSubject(true);
  const timelines$ = new BehaviorSubject<Timelines>({});
  const placedNames = new Set<SystemWidgetName>();
  let sharedContent: SharedContent | null = null;
  let intentHandler: Parameters<AppIntents['setHandler']>[0] | undefined;

  return {
    incomingUrl$,
    backgroundExecution: {
      status$,
      isAvailable$,
      isGranted$: combineLatest(
        [status$, isAvailable$],
        (status, isAvailable) => isAvailable && status !== null,
      ).pipe(distinctUntilChanged()),
      setWorkStatus: async (status) => status$.next(status),
    },
    shareInbox: {
      readShare: async () => sharedContent,
      clearShare: async () => void (sharedContent = null),
      shareContent(content) {
        sharedContent = content;
        incomingUrl$.next('aitaskagent://expo-sharing');
      },
    },
    appIntents: {
      setHandler: (handler) => void (intentHandler = handler),
      async performIntent(request) {
        if (!intentHandler) throw new Error('performIntent was called before setHandler');
        return intentHandler(request);
      },
    },
    systemWidgets: {
      timelines$,
      placedNames,
      isWidgetPlaced: async (name) => placedNames.has(name),
      updateWidget: async (name, timeline) =>
        timelines$.next({ ...timelines$.value, [name]: timeline }),
    },
  };
}
