import type { Assignment, CareLog } from "@lullakin/contract";
import { deleteCareLog, getCareLogs } from "../api/care";
import type { OutboxItem } from "../offline/outbox/items";
import type { CareDetails, CareLogPayload } from "../offline/outbox/kinds/careLog";
import { useAction, type Action } from "./useAction";
import { useOutboxItems, useSendLater } from "./useOutbox";
import { useRead, type Read } from "./useRead";

/** A line of the log: one that the server has, or one that is still in the outbox. */
export interface CareEntry extends CareLogPayload {
  id: string;
  at: CareLog["at"];
  author?: CareLog["author"];
  queued?: OutboxItem;
}

export function useCareLog({ id, groupId }: Assignment): { read: Read<CareLog[]>; entries: CareEntry[] } {
  const read = useRead(["careLogs", groupId, id], () => getCareLogs(id));
  const waiting = useOutboxItems("careLog", groupId, read.data)
    .filter(({ payload }) => payload.assignmentId === id)
    .map((queued) => ({ ...queued.payload, id: queued.clientId, at: queued.payload.at ?? queued.writtenAt, queued }));
  return { read, entries: [...(read.data ?? []), ...waiting] };
}

/** Queues one entry for each child. */
export function useLogCare({
  id,
  groupId,
  children,
}: Assignment): (childIds: string[], details: CareDetails) => Promise<unknown> {
  const sendLater = useSendLater("careLog", groupId);
  return (childIds, details) =>
    Promise.all(
      children
        .filter((child) => childIds.includes(child.id))
        .map((child) => sendLater({ ...details, assignmentId: id, childId: child.id, childName: child.name })),
    );
}

export function useDeleteCareLog(): Action<string> {
  return useAction(deleteCareLog, ["careLogs"]);
}
