import { useSelector } from 'react-redux';
import { entitlementSlice } from './entitlementSlice.js';
import { useGetEntitlementQuery } from './subscriptionApi.js';

/** `{status, canEdit, trial, expiresAt}`; `status` is "none", "active" or "lapsed". */
export function useEntitlement() {
  useGetEntitlementQuery();
  const { status, trial, expiresAt } = useSelector(entitlementSlice.selectSlice);
  return { status, canEdit: status === 'active', trial, expiresAt };
}
