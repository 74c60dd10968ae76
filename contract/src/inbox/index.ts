export * from "./entry";
export * from "./kinds";
export * from "./sentences";
export * from "./toggles";
