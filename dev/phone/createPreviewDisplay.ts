import { Appearance, Dimensions } from 'react-native';
import { fromEvent, merge, type BehaviorSubject } from 'rxjs';
import { createStoredValue } from './createStoredValue';

type ColorSchemeChoice = 'system' | 'light' | 'dark';

export interface PreviewDisplay {
  readonly colorScheme$: BehaviorSubject<ColorSchemeChoice>;
  /** Applies in the phone frame. On the bare page, set the viewport instead. */
  readonly width$: BehaviorSubject<number>;
  readonly fontScale$: BehaviorSubject<number>;
}

const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 640, 390: 844, 430: 932 };

/** react-native-web has no `Appearance.setColorScheme`, so its two readers are replaced. */
function overrideAppearance(choice$: BehaviorSubject<ColorSchemeChoice>): void {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  const change$ = merge(choice$, fromEvent(darkQuery, 'change'));

  function getColorScheme(): 'light' | 'dark' {
    if (choice$.value !== 'system') return choice$.value;
    return darkQuery.matches ? 'dark' : 'light';
  }

  function addChangeListener(listener: (preferences: object) => void): { remove(): void } {
    const subscription = change$.subscribe(() => listener({ colorScheme: getColorScheme() }));
    return { remove: () => subscription.unsubscribe() };
  }

  Object.assign(Appearance, { getColorScheme, addChangeListener });
  change$.subscribe(() =>
    document.documentElement.style.setProperty('color-scheme', getColorScheme()),
  );
}

export function createPreviewDisplay(): PreviewDisplay {
  const colorScheme$ = createStoredValue<ColorSchemeChoice>('colorScheme', 'system');
  const width$ = createStoredValue('width', 390);
  const fontScale$ = createStoredValue('fontScale', 1);
  const frameStyle = (window.frameElement as HTMLElement | null)?.style;

  overrideAppearance(colorScheme$);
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
