import { buildLocalValueStatement, readLocalValue } from '../../repositories/localState.js';

/** The stored state of health import. Each value is null until it is first written. */
export function createHealthState({ database, events }) {
  function defineValue(key) {
    const buildStatement = value => buildLocalValueStatement(key, value);
    return {
      buildStatement,
      read: () => readLocalValue(database, key),
      write: value => database.executeBatch([buildStatement(value)]),
    };
  }

  return {
    /** `{isAutomatic, scanStartMs}` */
    connection: defineValue('healthConnection'),
    /** `{cursor, verifiedAtMs}` */
    changeFeed: defineValue('healthChangeFeed'),
    /** `{timeMs, newCount}` of the last check that finished, and the `error` of a later one. */
    lastCheck: defineValue('healthLastCheck'),
    /** `{startMs, endMs, summary}` of the latest import by date range. `summary` is set at its end. */
    rangeImport: defineValue('healthRangeImport'),

    announceChange: () => events.emit({ type: 'change', topics: ['healthImport'] }),
  };
}
