const { availableParallelism } = require("node:os");

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

/** Removes types and module syntax only, so Node runs the code as written. */
const NODE_BABEL_OPTIONS = {
  configFile: false,
  presets: ["@babel/preset-typescript"],
  plugins: ["@babel/plugin-transform-modules-commonjs"],
};

/** Tests that run in plain Node, without React Native. */
function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: "node",
    moduleNameMapper,
    transform: {
      "\\.[jt]s$": ["babel-jest", NODE_BABEL_OPTIONS],
      "\\.tsx$": "babel-jest",
    },
    // jose is published as an ES module only.
    transformIgnorePatterns: ["/node_modules/(?!jose/)"],
  };
}

/** Tests that render the app under the preset of `platform`. */
function createAppProject(platform) {
  const otherPlatform = platform === "ios" ? "android" : "ios";
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      "<rootDir>/{app,components,config,context,hooks,services,utils}/**/*.test.{ts,tsx}",
    ],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    moduleNameMapper,
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setUpAppTests.ts"],
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|@maplibre|standard-navigation))",
    ],
  };
}

module.exports = {
  // More workers can exceed PostgreSQL's default limit of 100 connections.
  maxWorkers: Math.min(3, availableParallelism()),
  testTimeout: 120_000,
  projects: [
    createNodeProject("domain", ["<rootDir>/domain/**/*.test.ts"]),
    createNodeProject("server", ["<rootDir>/{server,dev}/**/*.test.ts"]),
    createAppProject("ios"),
    createAppProject("android"),
    createNodeProject("native", [
      "<rootDir>/{modules,plugins,widgets}/**/*.test.{ts,tsx}",
    ]),
    {
      ...createNodeProject("e2e", ["<rootDir>/e2e/**/*.test.ts"]),
      globalSetup: "<rootDir>/e2e/support/globalSetup.ts",
      globalTeardown: "<rootDir>/e2e/support/globalTeardown.ts",
    },
  ],
};
