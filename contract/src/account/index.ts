export * from "./appConfig";
export * from "./deletion";
export * from "./themes";
export * from "./user";
