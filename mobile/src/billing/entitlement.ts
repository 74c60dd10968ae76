import { DAY_MS, type User } from "@lullakin/contract";
import { currentSession } from "../stores/session";
import { accountKey, readStored, writeStored } from "../stores/storage";
import { knownEntitlementOf, useKnownEntitlement, type KnownEntitlement } from "../stores/tier";
import type { BillingService, Entitlement } from "./BillingService";

const TRUSTED_FOR_MS = DAY_MS;

type Customer = Pick<User, "id" | "isPro">;

function storageKey({ id }: Customer): string {
  return accountKey(id, "entitlement");
}

function isFresh({ checkedAt, serverSaidPro }: KnownEntitlement, customer: Customer): boolean {
  const age = Date.now() - checkedAt;
  // A negative age means that the clock was set back.
  return age >= 0 && age < TRUSTED_FOR_MS && serverSaidPro === customer.isPro;
}

export async function keepEntitlement(customer: Customer, { isPro }: Entitlement): Promise<void> {
  // An answer can come after sign-out has wiped the device.
  if (currentSession()?.user.id !== customer.id) return;
  const known = { userId: customer.id, isPro, checkedAt: Date.now(), serverSaidPro: customer.isPro };
  useKnownEntitlement.setState({ known });
  await writeStored(storageKey(customer), known);
}

async function recallEntitlement(customer: Customer): Promise<KnownEntitlement | null> {
  const stored = await readStored<KnownEntitlement>(storageKey(customer));
  if (stored && !knownEntitlementOf(customer.id)) useKnownEntitlement.setState({ known: stored });
  return stored;
}

/** Asks the billing service unless its last answer is fresh. If that fails, the last known state stands. */
export async function refreshEntitlement(billing: BillingService, customer: Customer): Promise<void> {
  const stored = await recallEntitlement(customer);
  if (stored && isFresh(stored, customer)) return;
  const before = knownEntitlementOf(customer.id);
  const answer = await billing.getEntitlement().catch(() => null);
  // A purchase that was made during the check is newer than its answer.
  if (answer && knownEntitlementOf(customer.id) === before) await keepEntitlement(customer, answer);
}
