export * from "./child";
