import type { Instant } from "@lullakin/contract";
import { momentLabel } from "../../../utils/time";
import { untilReadAgain } from "../../untilRead";
import type { OutboxKind } from "../kind";

export interface CareLogPayload {
  assignmentId: string;
  childId: string;
  type: "diaper" | "sleep" | "wake";
  diaperKind?: "wet" | "dirty" | "both" | null;
  at: Instant;
  note?: string | null;
}

export const careLogKind: OutboxKind<CareLogPayload> = {
  deliver: ({ clientId, writtenAt, payload: { assignmentId, ...entry } }, { request }) =>
    request("post", `/assignments/${assignmentId}/care-logs`, { data: { ...entry, clientId, writtenAt } }),
  relist: ({ groupId }, { client }) => untilReadAgain(client, groupId, ["careLogs"]),
  summarize: ({ at, note }) => [momentLabel(at), note].filter(Boolean).join(" · "),
};
