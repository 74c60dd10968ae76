import type { ClientEvents, ServerEvents } from "@lullakin/contract";
import { io, type Socket } from "socket.io-client";
import { appParts } from "../parts";

export type AppSocket = Socket<ServerEvents, ClientEvents>;

export function prepareSocket(token: string): AppSocket {
  // Without long polling, a load balancer needs no sticky sessions.
  return io(appParts().serverUrl, { auth: { token }, transports: ["websocket"], autoConnect: false, forceNew: true });
}
