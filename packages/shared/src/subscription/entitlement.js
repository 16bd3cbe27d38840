import { z } from 'zod';
import { MILLISECONDS_PER_DAY } from '../constants/time.js';

export const PRO_PRODUCT_ID = 'app.lapwing.pro.yearly';
export const TRIAL_DAY_COUNT = 7;
export const TRIAL_DURATION_MS = TRIAL_DAY_COUNT * MILLISECONDS_PER_DAY;

const GRACE_PERIOD_MS = 3 * MILLISECONDS_PER_DAY;

/** The cached entitlement. `expiresAt` is null only for a user who has never subscribed. */
export const entitlementSchema = z.object({
  pro: z.boolean(),
  trial: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  // `expiresAt` then only bounds the time offline, and is not shown.
  isExpiryEstimated: z.literal(true).optional(),
  lastChecked: z.iso.datetime().nullable(),
});

export const NO_ENTITLEMENT = { pro: false, trial: false, expiresAt: null, lastChecked: null };

/** "none" (paywall), "active" (everything) or "lapsed" (Pro data is read-only). */
export function getEntitlementStatus({ pro, expiresAt }, nowMs) {
  if (expiresAt === null) return 'none';
  return pro && nowMs <= Date.parse(expiresAt) + GRACE_PERIOD_MS ? 'active' : 'lapsed';
}

/** Whether a library brought a subscription that is still paid for, but that no store has confirmed. */
export const isUnconfirmed = ({ pro, expiresAt }, nowMs) => !pro && Date.parse(expiresAt) > nowMs;

const getEndTime = (expiresAt, nowMs) =>
  expiresAt && new Date(Math.min(Date.parse(expiresAt), nowMs)).toISOString();

const pickEstimateFlag = ({ isExpiryEstimated }) => isExpiryEstimated && { isExpiryEstimated };

/** The entitlement to cache after the store has answered with `{pro, trial, expiresAt, isExpiryEstimated}`. */
export function applyStoreEntitlement(cached, answer, nowMs) {
  const { pro, trial, expiresAt } = answer;
  const lastChecked = new Date(nowMs).toISOString();
  if (pro) return { pro, trial, expiresAt, ...pickEstimateFlag(answer), lastChecked };
  if (isUnconfirmed(cached, nowMs)) return { ...cached, lastChecked };
  // Google Play does not list ended subscriptions, so only the cache knows that there was one.
  const origin = expiresAt ? answer : cached;
  const endedAt = getEndTime(origin.expiresAt, nowMs);
  return { pro, trial: false, expiresAt: endedAt, ...pickEstimateFlag(origin), lastChecked };
}

/** Turns "none" into "lapsed" if a library arrives with an `expiresAt`. Only the store grants Pro. */
export function applyFormerSubscription(cached, expiresAt) {
  if (cached.expiresAt !== null) return cached;
  return { ...cached, pro: false, expiresAt };
}
