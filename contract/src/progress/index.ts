export * from "./points";
export * from "./trophies";
