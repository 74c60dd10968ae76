export * from "./careLog";
export * from "./timeline";
export * from "./window";
