export * from "./decisions";
export * from "./membership";
