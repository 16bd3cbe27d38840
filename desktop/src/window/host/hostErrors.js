import { LapwingError } from '@lapwing/shared/LapwingError.js';

/** Rebuilds an error that the host described. */
export const toHostError = ({ code = 'unexpected', message, details }) =>
  new LapwingError(code, message, { details });

export const createDisconnectedError = operation =>
  new LapwingError(
    'host_unreachable',
    `${operation} failed: the host has stopped or refused the token`,
  );
