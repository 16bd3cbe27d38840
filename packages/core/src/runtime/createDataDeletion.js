/**
 * The hooks of "Delete all data", which empties every table by itself. A handler that fails
 * stops the deletion, and runs again when the user retries.
 */
export function createDataDeletion() {
  const beforeHandlers = [];
  const afterHandlers = [];
  const resetHandlers = [];
  async function runSteps(steps) {
    for (const runStep of steps) await runStep();
  }
  return {
    /** For stopping whatever could write again, and deleting the secrets that rows refer to. */
    beforeDelete: handler => void beforeHandlers.push(handler),

    /** For deleting copies of the data that are kept outside the database. */
    afterDelete: handler => void afterHandlers.push(handler),

    /** For forgetting what was read from the database. It also runs when a damaged file is set aside. */
    afterReset: handler => void resetHandlers.push(handler),

    runResetHandlers: () => runSteps(resetHandlers),
    runDeletion: clearDatabase =>
      runSteps([...beforeHandlers, clearDatabase, ...resetHandlers, ...afterHandlers]),
  };
}
