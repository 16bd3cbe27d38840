import { useEffect } from 'react';
import { BackButton } from '../../../components/layout/BackButton.jsx';
import { useEntitlement } from '../../../data/subscription/useEntitlement.js';
import { Paywall } from './Paywall.jsx';

/** The paywall above another screen, to which it returns once the user has Pro. */
export function PaywallScreen({ navigation }) {
  const { status } = useEntitlement();
  useEffect(() => {
    if (status === 'active') navigation.goBack();
  }, [status, navigation]);
  return <Paywall headerLeading={<BackButton isClose />} />;
}
