import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** The network that a request came from. One IPv6 subscriber holds a whole /64, so that counts as one. */
export function networkOf({ ip = "", socket }: Request): string {
  const address = ipaddr.process(ipaddr.isValid(ip) ? ip : (socket.remoteAddress ?? "::"));
  return address.toByteArray().slice(0, 8).join(".");
}
