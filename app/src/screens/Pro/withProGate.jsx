import { BackButton } from '../../components/layout/BackButton.jsx';
import { useEntitlement } from '../../data/subscription/useEntitlement.js';
import { Paywall } from './paywall/Paywall.jsx';

/**
 * Returns a screen that is the paywall for a user who has never subscribed. After a lapse it is
 * still `ProScreen`, which shows a ReadOnlyNotice and hides its edits unless `canEdit`.
 */
export function withProGate(ProScreen, { hasBackButton = true } = {}) {
  return function GatedScreen(props) {
    if (useEntitlement().status !== 'none') return <ProScreen {...props} />;
    return <Paywall headerLeading={hasBackButton && <BackButton />} />;
  };
}
