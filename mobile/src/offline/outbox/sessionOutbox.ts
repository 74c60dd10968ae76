import type { Session } from "@lullakin/contract";
import type { QueryClient } from "@tanstack/react-query";
import { RequestFailure } from "../../api/failure";
import { request } from "../../api/http";
import type { AppSocket } from "../../api/socket";
import { currentSession } from "../../stores/session";
import { kindOf } from "./items";
import type { Courier } from "./kind";
import { Outbox } from "./Outbox";

// A session has one socket for as long as it lasts.
const outboxes = new WeakMap<AppSocket, Outbox>();

function requestOnlyAs(token: string): typeof request {
  return (...call) =>
    currentSession()?.token === token ? request(...call) : Promise.reject(new RequestFailure(401, undefined));
}

function openOutbox(courier: Courier): Outbox {
  return new Outbox(courier.userId, {
    deliver: (record) => kindOf(record).deliver(record, courier),
    relist: (record) => kindOf(record).relist(record, courier),
    cleanUp: async (record) => kindOf(record).cleanUp?.(record, courier.userId),
  });
}

export function outboxOf({ token, user, socket }: Session & { socket: AppSocket }, client: QueryClient): Outbox {
  const outbox = outboxes.get(socket) ?? openOutbox({ userId: user.id, request: requestOnlyAs(token), socket, client });
  outboxes.set(socket, outbox);
  return outbox;
}
