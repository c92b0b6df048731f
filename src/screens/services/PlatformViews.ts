import type { ComponentType } from 'react';
import type { BrowserViewProps } from '../../core/browser/Browser';

/** Native views, which the entry point passes in with the rest of the platform. */
export interface PlatformViews {
  readonly BrowserView: ComponentType<BrowserViewProps>;
}
