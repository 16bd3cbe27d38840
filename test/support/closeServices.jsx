/** Closes `services` under Jest's fake timers, on which a job that has yielded is waiting. */
export const closeServices = services =>
  Promise.all([services.close(), jest.advanceTimersByTimeAsync(1)]);
