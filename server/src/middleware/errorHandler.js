import { LapwingError } from '@lapwing/shared/LapwingError.js';

const STATUS_BY_CODE = { invalid_parameters: 400, not_found: 404, rate_limited: 429 };

/** Renders every failure as `{error, code}`. */
export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    if (error instanceof LapwingError) {
      return response
        .status(STATUS_BY_CODE[error.code])
        .json({ error: error.message, code: error.code });
    }
    // The message could quote the request's coordinates, so only the stack frames are logged.
    const stackFrames = error.stack?.split('\n').filter(line => /^\s+at /.test(line));
    logger.error({ errorName: error.name, stackFrames }, 'request failed');
    return response.status(500).json({ error: 'internal server error', code: 'internal_error' });
  };
}
