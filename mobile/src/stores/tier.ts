import { FREE_THEME_ID, THEME_IDS, type ThemeId } from "@lullakin/contract";
import { create } from "zustand";
import { currentSession, useSessionStore } from "./session";

/** The billing service's last answer. */
export interface KnownEntitlement {
  userId: string;
  isPro: boolean;
  checkedAt: number;
  /** The profile's isPro at that time. A change there is news of a purchase or a lapse, worth a new check. */
  serverSaidPro: boolean;
}

export const useKnownEntitlement = create<{ known: KnownEntitlement | null }>(() => ({ known: null }));

export function knownEntitlementOf(userId: string): KnownEntitlement | null {
  const { known } = useKnownEntitlement.getState();
  return known?.userId === userId ? known : null;
}

interface Tier {
  isPro: boolean;
  /** The theme on show: the chosen one while the paid tier lasts. */
  themeId: ThemeId;
}

function currentTier(): Tier {
  const user = currentSession()?.user;
  const isPro = user && (knownEntitlementOf(user.id) ?? user).isPro;
  if (!isPro) return { isPro: false, themeId: FREE_THEME_ID };
  // Another device may run a later release with more themes.
  return { isPro, themeId: THEME_IDS.includes(user.themeId) ? user.themeId : FREE_THEME_ID };
}

/** Worked out once per change, because every piece of text reads the theme. */
export const useTier = create<Tier>(currentTier);
useSessionStore.subscribe(() => useTier.setState(currentTier));
useKnownEntitlement.subscribe(() => useTier.setState(currentTier));
