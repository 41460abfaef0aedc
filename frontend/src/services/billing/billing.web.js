/** A browser has no store. A subscription that was bought on a phone applies here too. */
export function createBilling() {
  return { store: null };
}
