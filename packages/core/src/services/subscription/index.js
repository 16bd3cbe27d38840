export function createSubscriptionServices() {
  return {};
}
