import { useSelector } from 'react-redux';
import { entitlementSlice } from './entitlementSlice.js';
import { useGetEntitlementQuery } from './subscriptionApi.js';

/** `{status, canEdit, trial, expiresAt, isUnconfirmed}`; `status` is "none", "active" or "lapsed". */
export function useEntitlement() {
  useGetEntitlementQuery();
  const { status, trial, expiresAt, isUnconfirmed } = useSelector(entitlementSlice.selectSlice);
  return { status, canEdit: status === 'active', trial, expiresAt, isUnconfirmed };
}
