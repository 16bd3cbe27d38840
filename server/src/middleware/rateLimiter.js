import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { rateLimit } from 'express-rate-limit';

/** Allows each client address `limit` requests an hour. A refusal carries `Retry-After`. */
export function createRateLimiter(limit) {
  return rateLimit({
    limit,
    windowMs: SECONDS_PER_HOUR * 1000,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (request, response, next) =>
      next(new LapwingError('rate_limited', `exceeded the limit of ${limit} requests an hour`)),
  });
}
