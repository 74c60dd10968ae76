import type { ReactNode } from "react";

/** A phone keeps a covered screen laid out, so its list has no need to rest. */
export function RestWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return children;
}
