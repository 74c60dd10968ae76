export * from "./group";
export * from "./inviteCode";
export * from "./joinRequest";
