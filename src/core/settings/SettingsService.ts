import type { Observable } from 'rxjs';
import type { z } from 'zod';

/** One stored preference. Each area declares its own. */
export interface Setting<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export interface SettingsService {
  getSetting<Value>(setting: Setting<Value>): Promise<Value>;
  observeSetting<Value>(setting: Setting<Value>): Observable<Value>;
  setSetting<Value>(setting: Setting<Value>, value: Value): Promise<void>;
  /** Applies `update` to the latest stored value, so that concurrent updates are not lost. */
  updateSetting<Value>(setting: Setting<Value>, update: (value: Value) => Value): Promise<void>;
}
