export * from "./actions";
export * from "./assignment";
export * from "./changeRequest";
export * from "./times";
