const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const { configs: typescript } = require("typescript-eslint");

const TESTS = ["**/tests/**", "e2e/**"];
const rulesOf = (configs) => Object.assign({}, ...configs.map(({ rules }) => rules));

/** Each layer may import only the layers after it. */
function layers(root, names) {
  return names.slice(1).map((name, index) => ({
    target: `${root}/${name}`,
    from: names.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));
}

const zones = [
  { target: ["contract", "backend", "mobile"], from: "dev" },
  { target: ["contract", "mobile/src"], from: "backend" },
  { target: ["contract", "backend"], from: "mobile" },
  ...layers("backend/src", ["routes", "controllers", "services", "models"]),
  { target: ["backend/src/services", "backend/src/models"], from: ["backend/src/jobs", "backend/src/realtime"] },
  {
    target: ["routes", "controllers", "jobs", "realtime"].map((name) => `backend/src/${name}`),
    from: "backend/src/models",
  },
  ...layers("mobile/src", ["screens", "components", "hooks", "offline", "api", "stores"]),
  ...layers("mobile/src", ["screens", "components", "theme"]),
  {
    target: ["components", "hooks", "offline", "api", "stores", "theme"].map((name) => `mobile/src/${name}`),
    from: "mobile/src/navigation",
  },
  // Screens name each other only through the typed route list.
  { target: "mobile/src/screens", from: "mobile/src/navigation", except: ["./routes.ts"] },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/test-results/"]),
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
      // TypeScript checks these, and far faster.
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...rulesOf(typescript.recommendedTypeChecked),
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  { ignores: ["mobile/**", "dev/app/**"], rules: { "expo/no-env-var-destructuring": "off" } },
  // Playwright's fixtures call a function named `use`, which is no React hook.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
]);
