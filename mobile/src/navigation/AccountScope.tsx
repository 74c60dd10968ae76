import type { Session } from "@lullakin/contract";
import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useMemo, useState, type ReactNode } from "react";
import { prepareSocket } from "../api/socket";
import { AccountContext } from "../hooks/useMe";
import { openReadCache } from "../offline/readCache";

function OnceRestored({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}

/** One account's cache and socket. Key it by the token, so that nothing carries over to the next session. */
export function AccountScope({ session, children }: { session: Session; children: ReactNode }): ReactNode {
  const [cache] = useState(() => openReadCache(session.user.id));
  const [socket] = useState(() => prepareSocket(session.token));
  const account = useMemo(() => ({ ...session, socket }), [session, socket]);
  return (
    <PersistQueryClientProvider {...cache} onSuccess={() => cache.client.invalidateQueries()}>
      <AccountContext value={account}>
        <OnceRestored>{children}</OnceRestored>
      </AccountContext>
    </PersistQueryClientProvider>
  );
}
