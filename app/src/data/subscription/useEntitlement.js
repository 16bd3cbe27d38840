import { useSelector } from 'react-redux';
import { useGetEntitlementQuery } from './subscriptionApi.js';

/** `{status, canEdit, trial, expiresAt}`; `status` is "none", "active" or "lapsed". */
export function useEntitlement() {
  useGetEntitlementQuery();
  const { status, trial, expiresAt } = useSelector(state => state.entitlement);
  return { status, canEdit: status === 'active', trial, expiresAt };
}
