import { setTimeout as delay } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { HIDDEN_VIEW_SCRIPT } from './hiddenViewScript';
import { setUpBrowserHarness } from './setUpBrowserHarness';
import { defineWidgetTests } from './widgets/defineWidgetTests';

const harness = setUpBrowserHarness({ preludeScript: HIDDEN_VIEW_SCRIPT });
const { getLastResult } = harness;

defineWidgetTests(harness);

test.each([
  ['an animation frame', 'requestAnimationFrame(() => requestAnimationFrame(show))'],
  ['a slowed timer', 'setTimeout(show, 200)'],
])('waits for a result that arrives after %s', async (_, handler) => {
  const result = await getLastResult(
    `<button onclick="${handler}">Show more</button><script>const show = () => document.body.append('Loaded')</script>`,
    [[{ action: 'click', name: 'Show more' }]],
  );

  expect(result).toContain('Loaded');
});

test('loads lazy content that is in the viewport', async () => {
  const snapshot = await getLastResult(
    `<p id="list">Rows</p><script>new IntersectionObserver(([entry]) => entry.isIntersecting && list.after('Loaded')).observe(list)</script>`,
  );

  expect(snapshot).toContain('Loaded');
});

test('loads more of a lazy list by scrolling', async () => {
  const result = await getLastResult(
    `<p style="height:2000px">Top</p><p id="end">End</p><script>
      new IntersectionObserver(([entry]) => entry.isIntersecting && fetch('/rows').then(() => end.before('More rows'))).observe(end);
    </script>`,
    [[{ action: 'scroll' }]],
    { '/rows': () => delay(300, { body: '' }) },
  );

  expect(result).toContain('Changes on the page:\nMore rows');
});
