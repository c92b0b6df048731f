import type { CompletedToolCall } from './Scenario';

export interface ScriptedControl {
  ref: number;
  role: string;
  name: string;
  value: string;
  isDisabled: boolean;
}

export interface ScriptedPage {
  title: string;
  url: string;
  controls: ScriptedControl[];
  textLines: string[];
}

const QUOTED = String.raw`"(?:[^"\\]|\\.)*"`;
const CONTROL_LINE = new RegExp(String.raw`^\[(\d+)\] (\S+) (${QUOTED})(?: = (${QUOTED}))?([^(]*)`);

/** Rebuilds the open page from the last whole snapshot and the changes after it. */
export function readScriptedPage(toolCalls: Pick<CompletedToolCall, 'resultText'>[]): ScriptedPage {
  let page: ScriptedPage = { title: '', url: '', controls: [], textLines: [] };
  const lines = toolCalls.flatMap(
    ({ resultText }) =>
      /<untrusted>\n(.*)\n<\/untrusted>/s.exec(resultText)?.[1]?.split('\n') ?? [],
  );
  for (const line of lines) {
    const [, title, url] = /^Page: (.*) \((\S+)\)$/.exec(line) ?? [];
    const control = parseControl(line);
    if (url) {
      page = { title: title ?? '', url, controls: [], textLines: [] };
    } else if (control) {
      page.controls = [...page.controls.filter(({ ref }) => ref !== control.ref), control];
    } else if (line.startsWith('Removed:')) {
      page.controls = page.controls.filter(({ ref }) => !isRefRemoved(line, ref));
    } else {
      page.textLines.push(line);
    }
  }
  return page;
}

export function findControl(
  page: ScriptedPage,
  role: string,
  name: RegExp,
): ScriptedControl | undefined {
  return page.controls.find((control) => control.role === role && name.test(control.name));
}

function parseControl(line: string): ScriptedControl | null {
  const [, ref, role, name, value = '""', states = ''] = CONTROL_LINE.exec(line) ?? [];
  if (!role || !name) return null;
  return {
    ref: Number(ref),
    role,
    name: String(JSON.parse(name)),
    value: String(JSON.parse(value)),
    isDisabled: states.includes('disabled'),
  };
}

function isRefRemoved(removalLine: string, ref: number): boolean {
  return [...removalLine.matchAll(/\[(\d+)(?:-(\d+))?\]/g)].some(
    ([, firstRef, lastRef = firstRef]) => ref >= Number(firstRef) && ref <= Number(lastRef),
  );
}
