export function createSubscriptionFeature() {
  return {};
}
