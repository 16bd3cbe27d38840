import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import {
  entitlementSchema,
  getEntitlementStatus,
  NO_ENTITLEMENT,
} from '@lapwing/shared/subscription/entitlement.js';
import { buildLocalValueStatement, readLocalValue } from '../../repositories/localState.js';

const ENTITLEMENT_KEY = 'entitlement';

/** The cached entitlement. The phone writes it from the store, and the desktop from the phone. */
export function createEntitlementStore({ database, clock, events }) {
  const readCachedEntitlement = async () =>
    (await readLocalValue(database, ENTITLEMENT_KEY)) ?? NO_ENTITLEMENT;

  async function getEntitlement() {
    const cached = await readCachedEntitlement();
    const status = getEntitlementStatus(cached, clock.getTimeMs());
    const pro = status === 'active';
    return { ...cached, status, pro, trial: pro && cached.trial };
  }

  return {
    readCachedEntitlement,

    /** The cached entitlement as it applies now, with its `status`. */
    getEntitlement,

    async writeCachedEntitlement(entitlement) {
      const validEntitlement = parseInput(entitlementSchema, entitlement);
      await database.executeBatch([buildLocalValueStatement(ENTITLEMENT_KEY, validEntitlement)]);
      events.emit({ type: 'change', topics: ['entitlement'] });
    },

    /** Guards the user's own edits of Pro data. Import, restore and sync do not call it. */
    async assertPro() {
      const { status } = await getEntitlement();
      if (status === 'active') return;
      const code = status === 'lapsed' ? 'pro_lapsed' : 'pro_required';
      throw new LapwingError(code, `entitlement status is ${status}, expected active`);
    },
  };
}
