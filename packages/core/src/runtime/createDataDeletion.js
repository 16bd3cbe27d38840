/**
 * The hooks of "Delete all data", which empties every table by itself. A handler that fails
 * stops the deletion, and runs again when the user retries.
 */
export function createDataDeletion() {
  const beforeHandlers = [];
  const afterHandlers = [];
  return {
    /** For stopping whatever could write again, and deleting the secrets that rows refer to. */
    beforeDelete: handler => void beforeHandlers.push(handler),

    /** For deleting copies of the data that are kept outside the database. */
    afterDelete: handler => void afterHandlers.push(handler),

    async runDeletion(clearDatabase) {
      for (const runStep of [...beforeHandlers, clearDatabase, ...afterHandlers]) await runStep();
    },
  };
}
