/** Hexadecimal RGB. A generated file looks the same in the app's light and dark themes. */
export const DOCUMENT_COLORS = {
  text: '171815',
  textSecondary: '62645D',
  accent: '0B6B4F',
  accentFill: 'E1F0E8',
  stripe: 'F6F5F1',
  border: 'D9D7CF',
  paper: 'FFFFFF',
  link: '1F5AA6',
};

export const CHART_COLORS = ['0B6B4F', 'D99A2B', '1F5AA6', '7FC4A8', 'B3532E', '62645D'];

/** Present on Windows, macOS and iOS. Office substitutes a font for scripts that it lacks. */
export const DOCUMENT_FONT = 'Arial';

export interface Paper {
  name: 'letter' | 'a4';
  /** In points, as are `height` and `margin`. */
  width: number;
  height: number;
  margin: number;
}

export function getPaper(languageTag: string): Paper {
  return /-(US|CA|MX|PH|CL|CO)\b/.test(languageTag)
    ? { name: 'letter', width: 612, height: 792, margin: 64 }
    : { name: 'a4', width: 595, height: 842, margin: 64 };
}
