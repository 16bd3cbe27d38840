import { createHash, timingSafeEqual } from 'node:crypto';

const hashText = text => createHash('sha256').update(text).digest();

/** Decides which requests come from the window at `origin` that was given `token`. */
export function createAccessGuard(origin, token) {
  const { host } = new URL(origin);
  const tokenHash = hashText(token);
  return {
    /** `Host` reveals a rebound DNS name, and `Origin` a request from another page. */
    isSameOrigin: ({ headers }) => headers.host === host && (headers.origin ?? origin) === origin,
    isValidToken: (candidate = '') => timingSafeEqual(hashText(candidate), tokenHash),
  };
}
