import { createStore } from "zustand";

/** Whether the person is an active member of any group, for an entry point to watch. */
export const belongsToGroup = createStore<boolean>(() => false);
