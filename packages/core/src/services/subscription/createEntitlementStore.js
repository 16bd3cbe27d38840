import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import {
  applyFormerSubscription,
  entitlementSchema,
  getEntitlementStatus,
  isUnconfirmed,
  NO_ENTITLEMENT,
} from '@lapwing/shared/subscription/entitlement.js';
import { Mutex } from 'async-mutex';
import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { readLocalValue, writeLocalValue } from '../../repositories/localState.js';

const ENTITLEMENT_KEY = 'entitlement';

/** The cached entitlement. The phone writes it from the store, and the desktop from the phone. */
export function createEntitlementStore({ database, clock, events }) {
  const mutex = new Mutex();
  const readCachedEntitlement = async () =>
    (await readLocalValue(database, ENTITLEMENT_KEY)) ?? NO_ENTITLEMENT;

  async function getEntitlement() {
    const cached = await readCachedEntitlement();
    const status = getEntitlementStatus(cached, clock.getTimeMs());
    const pro = status === 'active';
    return {
      ...cached,
      status,
      pro,
      trial: pro && cached.trial,
      isUnconfirmed: isUnconfirmed(cached, clock.getTimeMs()),
    };
  }

  async function writeCachedEntitlement(entitlement) {
    const validEntitlement = parseInput(entitlementSchema, entitlement);
    await writeLocalValue(database, ENTITLEMENT_KEY, validEntitlement);
    events.emitChange('entitlement');
  }

  const updateCachedEntitlement = getUpdated =>
    mutex.runExclusive(async () => {
      const cached = await readCachedEntitlement();
      const updated = getUpdated(cached);
      if (!isEqual(updated, cached)) await writeCachedEntitlement(updated);
    });

  return {
    readCachedEntitlement,
    updateCachedEntitlement,

    /** The cached entitlement as it applies now, with its `status`. */
    getEntitlement,

    /** Makes Pro data readable if its source, a backup or a desktop, knew an `expiresAt`. */
    recordFormerSubscription: expiresAt =>
      updateCachedEntitlement(cached => applyFormerSubscription(cached, expiresAt)),

    /** Guards the user's own edits of Pro data. Import, restore and sync do not call it. */
    async assertPro() {
      const { status } = await getEntitlement();
      if (status === 'active') return;
      const code = status === 'lapsed' ? 'pro_lapsed' : 'pro_required';
      throw new LapwingError(code, `entitlement status is ${status}, expected active`);
    },
  };
}

/** Returns the service `methods`, each of which first requires an active entitlement. */
export const guardWithPro = (entitlementStore, methods) =>
  mapValues(methods, method => async (...args) => {
    await entitlementStore.assertPro();
    return method(...args);
  });
