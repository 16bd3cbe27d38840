import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { addPressListener } from './addPressListener.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  ['a tap is a press', ['click'], true, 1],
  ['a double tap that zooms is no press', ['click', 'click', 'dblclick'], true, 0],
  ['a double tap on a fixed map is one press', ['click', 'click', 'dblclick'], false, 1],
])('%s', (_, eventNames, canZoom, expectedCount) => {
  const map = Object.assign(new EventEmitter(), { doubleClickZoom: { enabled: () => canZoom } });
  const listener = vi.fn();
  addPressListener(map, listener);
  for (const eventName of eventNames) {
    vi.advanceTimersByTime(300);
    map.emit(eventName);
  }
  vi.runAllTimers();
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
