import { expect } from 'vitest';

export const expectRejection = (promise, code) => expect(promise).rejects.toMatchObject({ code });

export const expectWithin = (actual, expected, tolerance) =>
  expect(Math.abs(actual - expected), `${actual} against ${expected}`).toBeLessThanOrEqual(
    tolerance,
  );
