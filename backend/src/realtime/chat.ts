import type { Context, LiveSocket } from "../context";

export function listenForChat(_context: Context, _socket: LiveSocket): void {}
