export * from "./kinds";
export * from "./toggles";
