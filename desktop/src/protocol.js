// The paths and encodings that the host and its window share.
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { z } from 'zod';

export const RPC_PATH = '/api/rpc';
export const FILES_PATH = '/api/files';

export const RPC_OPTIONS = {
  serialize: JSON.stringify,
  deserialize: JSON.parse,
  // An import is one call, which can take many minutes.
  timeout: -1,
};

const argumentsSchema = z.record(z.string().regex(/^\d$/), z.unknown()).default({});

/** JSON turns `undefined` into null in an array, but omits it from an object, so defaults apply. */
export const encodeArguments = values => ({ ...values });

/** Throws `invalid_input` unless every key is an index below 10. */
export const decodeArguments = valuesByIndex =>
  Object.assign([], parseInput(argumentsSchema, valuesByIndex));

export const MAX_UPLOAD_CHUNK_BYTES = 8 * 1024 * 1024;
