import { expect, test } from 'vitest';
import { findNameMismatches } from './findNameMismatches';

const DECLARATION = `
  type TimerEvents = { onTick(): void };
  declare class TimerModule extends NativeModule<TimerEvents> { startTimer(): Promise<void>; }
  requireNativeModule<TimerModule>('Timer');`;

const DEFINITION = `
  Name("Timer")
  Events("onTick")
  AsyncFunction("startTimer") {}`;

test('finds nothing when the names agree', () => {
  expect(findNameMismatches(DECLARATION, DEFINITION)).toEqual([]);
});

test('reports a misspelled function from both sides', () => {
  expect(findNameMismatches(DECLARATION, DEFINITION.replace('startTimer', 'startTimr'))).toEqual([
    'function startTimer is missing from the native code',
    'function startTimr is missing from the TypeScript',
  ]);
});

test('reports an event that is commented out', () => {
  expect(findNameMismatches(DECLARATION, DEFINITION.replace('Events', '// Events'))).toEqual([
    'event onTick is missing from the native code',
  ]);
});
