import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import type { KindName, OutboxItem, Payloads } from "../offline/outbox/items";
import type { Outbox } from "../offline/outbox/Outbox";
import { outboxOf } from "../offline/outbox/sessionOutbox";
import { useAccount } from "./useMe";

export function useOutbox(): Outbox {
  return outboxOf(useAccount(), useQueryClient());
}

/** The returned function resolves once the item is stored, and rejects if the device cannot store it. */
export function useSendLater<Name extends KindName>(
  kind: Name,
  groupId: string,
): (payload: Payloads[Name]) => Promise<void> {
  const outbox = useOutbox();
  return (payload) => outbox.add(kind, groupId, payload);
}

/** A group's items of one kind, oldest first, without those that the server's list already holds. */
export function useOutboxItems<Name extends KindName>(
  kind: Name,
  groupId: string,
  listed: readonly { clientId?: string | null }[] | undefined,
): OutboxItem<Name>[] {
  const items = useStore(useOutbox().items);
  return useMemo(
    () =>
      items
        .filter((item): item is OutboxItem<Name> => item.kind === kind && item.groupId === groupId)
        .filter((item) => !listed?.some(({ clientId }) => clientId === item.clientId)),
    [items, kind, groupId, listed],
  );
}

/** All that the server does not have yet, from every group. */
export function useUnsentItems(): OutboxItem[] {
  return useStore(useOutbox().items).filter(({ status }) => status !== "sent");
}
