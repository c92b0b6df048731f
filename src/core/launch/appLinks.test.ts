import { expect, test } from 'vitest';
import { createTargetUrl, parseAppLink } from './appLinks';

test('reads back the target that it wrote', () => {
  const target = { kind: 'task', taskId: 'a&b=c d' } as const;

  expect(parseAppLink(createTargetUrl(target))).toEqual({ kind: 'open', target });
});

test.each([
  'not a url',
  'https://draft?text=hello',
  'aitaskagent://ask?text=hello',
  'aitaskagent://open?kind=approve&runId=1',
  'aitaskagent://open?kind=task',
])('ignores %s', (url) => {
  expect(parseAppLink(url)).toBeNull();
});
