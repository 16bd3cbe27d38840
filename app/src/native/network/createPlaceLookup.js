import { MAX_TITLE_LENGTH } from '@lapwing/shared/constants/limits.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { readRetryTimeMs } from '@lapwing/shared/readRetryTimeMs.js';
import { z } from 'zod';

const TIMEOUT_MS = 8000;

const responseSchema = z.object({ place: z.string().min(1).max(MAX_TITLE_LENGTH).nullable() });

function readRetryDelayS(headers) {
  const nowMs = Date.now();
  const retryTimeMs = readRetryTimeMs(headers, nowMs);
  return retryTimeMs === null ? null : Math.max(0, Math.ceil((retryTimeMs - nowMs) / 1000));
}

/** The `placeLookup` adapter over the place server at `serverUrl`. */
export function createPlaceLookup(serverUrl) {
  const endpointUrl = `${serverUrl.replace(/\/$/, '')}/v1/place`;
  return {
    /** Resolves the place or null. Rejects with `place_unavailable` and `details.retryAfterS`. */
    async findPlace({ lat, lon }) {
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), TIMEOUT_MS);
      let retryAfterS = null;
      try {
        const response = await fetch(`${endpointUrl}?lat=${lat}&lon=${lon}`, {
          signal: controller.signal,
          credentials: 'omit',
        });
        retryAfterS = readRetryDelayS(response.headers);
        if (!response.ok) throw new Error(`HTTP status ${response.status}`);
        return responseSchema.parse(await response.json()).place;
      } catch (cause) {
        throw new LapwingError('place_unavailable', `GET ${endpointUrl} failed: ${cause.message}`, {
          details: { retryAfterS },
          cause,
        });
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
