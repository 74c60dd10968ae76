export interface Entitlement {
  isPro: boolean;
}

export interface BillingService {
  getEntitlement(): Promise<Entitlement>;
  buy(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
