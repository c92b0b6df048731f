import { buildSync } from 'esbuild';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import type { Call, setUpBrowserHarness } from '../setUpBrowserHarness';
import type { WidgetName } from './renderWidget';

const click = (name: string): Call => [{ action: 'click', name }];
const type = (name: string, value: string): Call => [{ action: 'type', name, value }];

const CASES: [title: string, widget: WidgetName, calls: Call[], expectedState: string][] = [
  ['types in a controlled text input', 'reactText', [type('City', 'Porto')], 'Porto'],
  ['types in a controlled date input', 'reactDate', [type('Day', '2031-03-01')], '2031-03-01'],
  ['clicks a div with a React handler', 'reactDiv', [click('Show more')], 'Opened'],
  ['picks from a MUI select', 'muiSelect', [click('City'), click('Porto')], 'Porto'],
  [
    'picks from a MUI autocomplete',
    'muiAutocomplete',
    [type('City', 'Por'), click('Portland')],
    'Portland',
  ],
  ['checks a MUI checkbox without a label', 'muiCheckbox', [click('Terrace')], 'true'],
  ['picks from react-select', 'reactSelect', [click('City'), click('Porto')], 'Porto'],
  [
    'picks from react-select without search',
    'reactSelectWithoutSearch',
    [click('City'), click('Porto')],
    'Porto',
  ],
  [
    'picks a suggestion that loads late',
    'asyncSelect',
    [type('City', 'Por'), click('Porto')],
    'Porto',
  ],
  [
    'picks a day in the second of two months',
    'calendar',
    [click('Tuesday, April 29th, 2031')],
    'Tue Apr 29 2031',
  ],
  [
    'picks a day after paging a calendar',
    'calendar',
    [click('Go to the Next Month'), click('Thursday, May 15th, 2031')],
    'Thu May 15 2031',
  ],
  [
    'types in a masked phone input',
    'maskedPhone',
    [type('Phone', '5035550177')],
    '+1 (503) 555-0177',
  ],
  [
    'replaces the text of a Tiptap editor',
    'richText',
    [type('Note', 'Window seat')],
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
