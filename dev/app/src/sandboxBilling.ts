import { request } from "@lullakin/mobile/src/api/http";
import type { BillingService, Entitlement } from "@lullakin/mobile/src/billing/BillingService";
import { ask } from "@lullakin/mobile/src/stores/prompts";
import { deviceKey, readStored, writeStored } from "@lullakin/mobile/src/stores/storage";

// As with an app store, a fresh install knows of no purchase until Buy or Restore has linked it to the ledger.
const LINKED_KEY = deviceKey("sandboxStoreLinked");

async function visitStore(method: "get" | "post"): Promise<Entitlement> {
  const entitlement = await request<Entitlement>(method, "/dev/purchase");
  await writeStored(LINKED_KEY, true);
  return entitlement;
}

async function getEntitlement(): Promise<Entitlement> {
  return (await readStored<boolean>(LINKED_KEY)) ? visitStore("get") : { isPro: false };
}

export const sandboxBilling: BillingService = {
  getEntitlement,
  restore: () => visitStore("get"),
  async buy() {
    const confirmed = await ask({
      title: "Sandbox store",
      message: "This is a test purchase of Lullakin Pro. Nothing is charged.",
      confirmLabel: "Confirm purchase",
    });
    return confirmed ? visitStore("post") : getEntitlement();
  },
};
