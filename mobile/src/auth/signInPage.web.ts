import type { AuthRequest } from "expo-auth-session";

export function returnAddress(): string {
  return `${location.origin}/auth`;
}

/** Goes there in the same tab, which no pop-up blocker stops. It resolves only if Back revives this page. */
export function visitSignInPage({ url }: AuthRequest): Promise<string | null> {
  return new Promise((resolve) => {
    addEventListener("pageshow", ({ persisted }) => persisted && resolve(null));
    location.assign(String(url));
  });
}

export function steppedBack(): boolean {
  return performance.getEntriesByType("navigation").some((entry) => "type" in entry && entry.type === "back_forward");
}
