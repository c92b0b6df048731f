import { Dimensions } from 'react-native';
import type { BehaviorSubject } from 'rxjs';
import { createStoredValue } from './createStoredValue';

export interface PreviewDisplay {
  /** Applies in the phone frame. On the bare page, emulate the colour scheme instead. */
  readonly colorScheme$: BehaviorSubject<'system' | 'light' | 'dark'>;
  /** Applies in the phone frame. On the bare page, set the viewport instead. */
  readonly width$: BehaviorSubject<number>;
  readonly fontScale$: BehaviorSubject<number>;
}

const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 640, 390: 844, 430: 932 };

export function createPreviewDisplay(): PreviewDisplay {
  const colorScheme$ = createStoredValue<'system' | 'light' | 'dark'>('colorScheme', 'system');
  const width$ = createStoredValue('width', 390);
  const fontScale$ = createStoredValue('fontScale', 1);
  const frameStyle = (window.frameElement as HTMLElement | null)?.style;

  // A frame's `color-scheme` decides `prefers-color-scheme` inside it.
  colorScheme$.subscribe((scheme) =>
    frameStyle?.setProperty('color-scheme', scheme === 'system' ? 'light dark' : scheme),
  );
  width$.subscribe((width) => {
    frameStyle?.setProperty('width', `${width}px`);
    frameStyle?.setProperty('height', `${HEIGHTS_BY_WIDTH[width]}px`);
  });

  // react-native-web always reports a font scale of 1. This listener runs before the app's.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale$.value;
  });
  fontScale$.subscribe((fontScale) => {
    document.documentElement.style.setProperty('--font-scale', String(fontScale));
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });

  return { colorScheme$, width$, fontScale$ };
}
