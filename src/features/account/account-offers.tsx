export function AccountOffers(): null {
  return null;
}
