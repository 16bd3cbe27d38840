import { LapwingError } from '../LapwingError.js';

/** Returns `value` as parsed by the zod `schema`, or throws a LapwingError with `errorCode`. */
export function parseInput(schema, value, errorCode = 'invalid_input') {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ path, message }) => ({
    path: path.join('.'),
    message,
  }));
  const description = issues.map(({ path, message }) => `${path || 'value'}: ${message}`);
  throw new LapwingError(errorCode, description.slice(0, 5).join('; '), { details: { issues } });
}
