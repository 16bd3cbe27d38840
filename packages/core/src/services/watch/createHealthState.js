import {
  buildLocalValueStatement,
  readLocalValue,
  writeLocalValue,
} from '../../repositories/localState.js';

/** The stored state of health import. Each value is null until it is first written. */
export function createHealthState({ database, events }) {
  const defineValue = key => ({
    read: () => readLocalValue(database, key),
    write: value => writeLocalValue(database, key, value),
    buildStatement: value => buildLocalValueStatement(key, value),
  });

  return {
    /** `{isAutomatic, scanStartMs}` */
    connection: defineValue('healthConnection'),
    /** `{cursor, verifiedAtMs}` */
    changeFeed: defineValue('healthChangeFeed'),
    /** `{timeMs, newCount}` of the last check that finished, and the `error` of a later one. */
    lastCheck: defineValue('healthLastCheck'),
    /** `{startMs, endMs, batch, summary}` of the latest import by date range. `summary` is set at its end. */
    rangeImport: defineValue('healthRangeImport'),

    announceChange: () => events.emitChange('healthImport'),
  };
}
