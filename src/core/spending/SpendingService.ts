import type { Observable } from 'rxjs';
import { z } from 'zod';
import type { Setting } from '../settings/SettingsService';

/** Millionths of a US dollar, or null without a limit. */
export const monthlyLimitSetting: Setting<number | null> = {
  key: 'monthlyLimitMicros',
  schema: z.number().int().nullable(),
  defaultValue: null,
};

export interface SpendingTotal {
  /** Millionths of a US dollar, over the requests whose price is known. */
  costMicros: number;
  /** The tokens of the requests whose price is unknown. */
  unpricedTokenCount: number;
}

export interface ProviderSpending extends SpendingTotal {
  providerId: string;
  /** Names a provider that has been deleted. */
  host: string;
  requestCount: number;
}

export interface TaskSpending extends SpendingTotal {
  taskId: string;
  goal: string;
  runCount: number;
}

export interface MonthlySpending extends SpendingTotal {
  startsAt: number;
  /** Highest cost first. */
  providers: ProviderSpending[];
  /** The share of scheduled tasks in the total. Highest cost first. */
  tasks: TaskSpending[];
}

export interface SpendingService {
  /** `monthOffset` is 0 for the current month in the device's time zone, and -1 for the last. */
  observeMonth(monthOffset: number): Observable<MonthlySpending>;
  isLimitReached(): Promise<boolean>;
}
