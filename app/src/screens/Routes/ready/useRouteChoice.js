import { skipToken } from '@reduxjs/toolkit/query';
import { useDispatch, useSelector } from 'react-redux';
import { chooseRoute, routeChoiceSlice } from '../../../data/routes/routeChoiceSlice.js';
import { useGetRoutePlanQuery } from '../../../data/routes/routesApi.js';
import { useEntitlement } from '../../../data/subscription/useEntitlement.js';

/** The chosen route's `source` and `rival`, and the `plan` that the recorder takes for them. */
export function useRouteChoice({ sport, isIndoor }) {
  const dispatch = useDispatch();
  const choice = useSelector(routeChoiceSlice.selectSlice);
  const source = isIndoor ? null : choice.source;
  const rival = useEntitlement().canEdit ? choice.rival : 'none';
  const query = useGetRoutePlanQuery(source ? { ...source, sport, rival } : skipToken);
  const error = source ? query.error : undefined;
  const plan = (source && !error && query.currentData) || null;
  return {
    sport,
    source,
    rival,
    plan,
    error,
    isLoading: Boolean(source) && !plan && !error,
    setSource: nextSource => dispatch(chooseRoute(nextSource)),
  };
}
