const onNode = (name, root) => ({
  displayName: name,
  roots: [`<rootDir>/${root}`],
  testMatch: ["**/*.test.ts"],
  transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2022" } }] },
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: "mobile",
  testMatch: ["<rootDir>/tests/**/*.test.ts?(x)"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/nativeMocks.ts"],
});

module.exports = {
  testTimeout: 60_000,
  // Each API test file opens its own pools, and PostgreSQL allows 100 connections by default.
  maxWorkers: 2,
  projects: [
    onNode("contract", "contract"),
    onNode("backend", "backend"),
    onNode("dev", "dev"),
    onPhone("ios"),
    onPhone("android"),
  ],
};
