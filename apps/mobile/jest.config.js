const SOURCES = "\\.[jt]sx?$";
// These ship code that Node can't run as it is.
const UNCOMPILED = "@?react-native|@?expo|@shopify|nativewind|standard-navigation|marked";

function project(platform) {
  const [babel, options] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCES];
  const plugins = [require.resolve("./test/setup/require-context-plugin")];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/*.test.{ts,tsx}"],
    transform: { [SOURCES]: [babel, { ...options, plugins }] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      "^axios$": require.resolve("axios"),
      "\\.css$": "<rootDir>/test/setup/native-styles.ts",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup/libraries.ts", "<rootDir>/test/setup/each-test.ts"],
  };
}

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/test/setup/compile-css.ts",
  // The tests run on fake timers. This only gives a slow machine time to compile the app.
  testTimeout: 300_000,
};
