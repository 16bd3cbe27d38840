import { createFakeBillingService } from './createFakeBillingService.js';
import { StoreSection } from './StoreSection.jsx';

const STORAGE_KEY = 'lapwing.dev.store';

export function createSubscriptionFeature({ coreAdapters: { clock } }) {
  // A real store remembers a purchase when the app restarts.
  const storedState = JSON.parse(localStorage.getItem(STORAGE_KEY));
  const billingService = createFakeBillingService(clock, storedState);
  billingService.subscribe(state => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  return {
    coreAdapters: { billingService },
    platformAdapters: {
      subscriptionSettings: {
        open: async () =>
          alert('A phone opens its store here. Use the Store section of the panel.'),
      },
    },
    panelSections: [{ title: 'Store', Component: StoreSection }],
  };
}
