import { create } from "zustand";

/** Whether the server answered the last request. The radio's own word is only a reason to ask again. */
export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

export function noteReachable(online: boolean): void {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}
