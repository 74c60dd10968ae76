import type { CareLog, NewCareLogBody } from "@lullakin/contract";
import { careSentence } from "../../../utils/careSentence";
import { untilReadAgain } from "../../untilRead";
import type { OutboxKind } from "../kind";

/** Without `at`, an entry takes the time at which it was written. */
export type CareDetails = Pick<NewCareLogBody, "type" | "diaperKind" | "at" | "note">;

/** The child's name is kept so that an unsent entry stays readable after its group has left the device. */
export type CareLogPayload = CareDetails & Pick<CareLog, "assignmentId" | "childId" | "childName">;

export const careLogKind: OutboxKind<CareLogPayload> = {
  deliver: ({ clientId, writtenAt, payload: { assignmentId, childName, ...entry } }, { request }) =>
    request("post", `/assignments/${assignmentId}/care-logs`, { data: { ...entry, clientId, writtenAt } }),
  relist: ({ groupId }, { client }) => untilReadAgain(client, groupId, ["careLogs"]),
  summarize: (payload) => [careSentence(payload), payload.note].filter(Boolean).join(" · "),
};
