import { once } from 'es-toolkit/function';
import { mapValues, pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import { LapwingError } from '../LapwingError.js';
import { parseInput } from '../schemas/parseInput.js';
import { getValue } from './fields.js';
import { DELETION_PREFIX, hasLiveImport, IMPORT_PREFIX } from './liveness.js';

const ERROR_CODE = 'invalid_record';
const MAX_ID_LENGTH = 1000;
const MAX_TIME_MS = Date.UTC(9999, 0, 1);

export const recordIdSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/^[^\p{Cc}]+$/u);

/** Any time that a device's clock can show. */
export const clockTimeMsSchema = z.int().min(0).max(MAX_TIME_MS);

const envelopeSchema = z.strictObject({
  id: recordIdSchema,
  fields: z.record(
    recordIdSchema,
    z.tuple([
      z.unknown(),
      clockTimeMsSchema,
      z.string().max(MAX_ID_LENGTH),
      clockTimeMsSchema.nullable(),
    ]),
  ),
});

const flagSchema = z.literal(true).optional();

const LIVENESS_SHAPE = {
  [IMPORT_PREFIX]: z
    .strictObject({ importedAtMs: clockTimeMsSchema, isUndone: z.boolean() })
    .nullable(),
  [DELETION_PREFIX]: z
    .strictObject({ isImmediate: flagSchema, isInherited: flagSchema, isRevocable: flagSchema })
    .nullable(),
};

// The name `@1700000000000/tag:race` has the scope `@1700000000000/` and the kind `tag:`.
const getFieldKind = name => /^(?:@\d+\/)?([^:]*:?)/.exec(name)[1];

/**
 * The rules of one kind of record. `shape` has a zod schema for each field, or for each prefix that
 * ends in a colon. A null or absent field has its schema's default, or else is null if the schema
 * allows that. Any other field is required, and a record without it is not live.
 */
export function defineRecordType(shape) {
  const schemas = new Map(Object.entries({ ...shape, ...LIVENESS_SHAPE }));
  // Evaluated at first use, which keeps it out of the app's start.
  const getDefaults = once(() =>
    mapValues(shape, schema => schema.safeParse(undefined).data ?? schema.safeParse(null).data),
  );
  const listRequiredNames = once(() =>
    Object.keys(shape).filter(name => getDefaults()[name] === undefined),
  );

  /** Checks a field on its way into the library, from this device or any other. */
  function parseValue(recordId, name, value) {
    const schema = schemas.get(getFieldKind(name));
    if (schema && value === null) return null;
    const result = schema?.safeParse(value);
    if (result?.success) return result.data;
    const reason = schema ? z.prettifyError(result.error) : 'the name is unknown';
    throw new LapwingError(ERROR_CODE, `field ${name} of record ${recordId} is invalid: ${reason}`);
  }

  const isPrefixedField = (_, name) => name.includes(':') && getFieldKind(name) in shape;

  const isLive = record =>
    hasLiveImport(record) && listRequiredNames().every(name => getValue(record, name) !== null);

  return {
    getDefaults,
    parseValue,
    isLive,

    parseRecord(input) {
      const { id, fields } = parseInput(envelopeSchema, input, ERROR_CODE);
      for (const [name, field] of Object.entries(fields)) field[0] = parseValue(id, name, field[0]);
      return { id, fields };
    },

    /** `{id, ...values}` of a live record, or null. */
    toValues: record =>
      isLive(record)
        ? {
            id: record.id,
            ...mapValues(getDefaults(), (value, name) => getValue(record, name) ?? value),
            ...mapValues(pickBy(record.fields, isPrefixedField), ([value]) => value),
          }
        : null,
  };
}
