export function SubscriptionSettings() {
  return null;
}
