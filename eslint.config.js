const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const APP_DIRECTORIES = [
  "app",
  "components",
  "config",
  "constants",
  "context",
  "hooks",
  "modules",
  "services",
  "utils",
  "widgets",
];
const TEST_FILES = ["**/*.test.{ts,tsx}"];

const DEV_IMPORTS = {
  regex: "^(@/|@bascule/|(\\.\\.?/)+)(dev|e2e)(/|$)",
  message: "Only tests and benchmarks import dev/.",
};
const SERVER_IMPORTS = {
  regex: "^(@/|@bascule/|(\\.\\.?/)+)server(/|$)",
  message: "The app and server/ never import each other.",
};
const APP_IMPORTS = {
  regex: `^(@/|(\\.\\./)+(${APP_DIRECTORIES.join("|")})/|@?react|@?expo)`,
  message: "domain/ and server/ import neither the app nor its frameworks.",
};
const NODE_IMPORTS = { regex: "^node:", message: "domain/ performs no I/O." };
const STATE_IMPORTS = {
  regex: "^(@/(app|context|services)/|@react-navigation/)",
  message: "Components take props and callbacks, not services or a navigator.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

const APP_FILES = ["index.tsx", `{${APP_DIRECTORIES.join(",")}}/**`];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      // The type check covers these, without parsing every dependency.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/no-non-null-assertion": "error" },
  },
  restrictImports([...APP_FILES, "plugins/**"], [DEV_IMPORTS, SERVER_IMPORTS]),
  restrictImports(
    ["components/**"],
    [DEV_IMPORTS, SERVER_IMPORTS, STATE_IMPORTS],
  ),
  restrictImports(["server/**"], [DEV_IMPORTS, APP_IMPORTS]),
  restrictImports(
    ["domain/**"],
    [DEV_IMPORTS, SERVER_IMPORTS, APP_IMPORTS, NODE_IMPORTS],
  ),
  {
    files: APP_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Pass a stand-in from dev/ instead." },
      ],
    },
  },
]);
