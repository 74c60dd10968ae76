export * from "./photo";
export * from "./post";
