export interface Entitlement {
  isPro: boolean;
}

/** Answers for the signed-in account. Each call rejects when it cannot find out; it never guesses "not paid". */
export interface BillingService {
  getEntitlement(): Promise<Entitlement>;
  /** Shows the store's own sheet with the price. Backing out of it resolves to the unchanged entitlement. */
  buy(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
