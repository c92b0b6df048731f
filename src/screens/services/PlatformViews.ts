import type { ComponentType } from 'react';
import type { BrowserViewProps } from '../../core/browser/Browser';
import type { TimePickerProps } from '../../core/tasks/TimePickerProps';

/** Native views, which the entry point passes in with the rest of the platform. */
export interface PlatformViews {
  readonly TimePicker: ComponentType<TimePickerProps>;
  readonly BrowserView: ComponentType<BrowserViewProps>;
}
