import { buildSync } from 'esbuild';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import type { Call, setUpBrowserHarness } from '../setUpBrowserHarness';
import type { WidgetName } from './renderWidget';

const clickControl = (name: string): Call => [{ action: 'click', name }];
const typeText = (name: string, value: string): Call => [{ action: 'type', name, value }];

const CASES: [title: string, widget: WidgetName, calls: Call[], expectedState: string][] = [
  ['types in a controlled text input', 'reactText', [typeText('City', 'Porto')], 'Porto'],
  ['types in a controlled date input', 'reactDate', [typeText('Day', '2031-03-01')], '2031-03-01'],
  ['clicks a div with a React handler', 'reactDiv', [clickControl('Show more')], 'Opened'],
  ['picks from a MUI select', 'muiSelect', [clickControl('City'), clickControl('Porto')], 'Porto'],
  [
    'picks from a MUI autocomplete',
    'muiAutocomplete',
    [typeText('City', 'Por'), clickControl('Portland')],
    'Portland',
  ],
  ['checks a MUI checkbox without a label', 'muiCheckbox', [clickControl('Terrace')], 'true'],
  [
    'picks from react-select',
    'reactSelect',
    [clickControl('City'), clickControl('Porto')],
    'Porto',
  ],
  [
    'picks from react-select without search',
    'reactSelectWithoutSearch',
    [clickControl('City'), clickControl('Porto')],
    'Porto',
  ],
  [
    'picks a suggestion that loads late',
    'asyncSelect',
    [typeText('City', 'Por'), clickControl('Porto')],
    'Porto',
  ],
  [
    'picks a day in the second of two months',
    'calendar',
    [clickControl('Tuesday, April 29th, 2031')],
    'Tue Apr 29 2031',
  ],
  [
    'picks a day after paging a calendar',
    'calendar',
    [clickControl('Go to the Next Month'), clickControl('Thursday, May 15th, 2031')],
    'Thu May 15 2031',
  ],
  [
    'types in a masked phone input',
    'maskedPhone',
    [typeText('Phone', '5035550177')],
    '+1 (503) 555-0177',
  ],
  [
    'replaces the text of a Tiptap editor',
    'richText',
    [typeText('Note', 'Window seat')],
    'Window seat',
  ],
];

/** Defines one test for each real React widget. */
export function defineWidgetTests({ getLastResult }: ReturnType<typeof setUpBrowserHarness>) {
  let bundle: Uint8Array | undefined;
  beforeAll(() => {
    bundle = buildSync({
      entryPoints: [join(__dirname, 'renderWidget.tsx')],
      tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
      bundle: true,
      minify: true,
      write: false,
      logLevel: 'error',
    }).outputFiles[0]?.contents;
  });

  test.each(CASES)('%s', async (_, widget, calls, expectedState) => {
    const result = await getLastResult(
      `<main id="${widget}"></main><script src="/widgets.js"></script>`,
      calls,
      { '/widgets.js': () => ({ headers: { 'content-type': 'text/javascript' }, body: bundle }) },
    );

    expect(result).toContain(`State: ${expectedState}\n`);
  });
}
