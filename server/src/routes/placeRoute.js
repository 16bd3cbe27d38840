import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { z } from 'zod';

// Number() alone would accept "", "0x10" and " ".
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

const defineDegrees = limit => {
  const error = `expected one decimal number from -${limit} to ${limit}`;
  return z
    .string(error)
    .regex(DECIMAL_PATTERN)
    .transform(Number)
    .pipe(z.number(error).min(-limit).max(limit));
};

const positionSchema = z.object({ lat: defineDegrees(90), lon: defineDegrees(180) });

export function createPlaceRoute(gazetteer) {
  return (request, response) => {
    const position = parseInput(positionSchema, request.query, 'invalid_parameters');
    // The URL holds coordinates, which no cache should keep.
    response.set('Cache-Control', 'no-store').json({ place: gazetteer.findPlace(position) });
  };
}
