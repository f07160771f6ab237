import expo from "eslint-config-expo/flat.js";
import i18next from "eslint-plugin-i18next";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const tests = ["**/*.test.*", "**/*.spec.*", "**/test/**", "e2e/**"];
const app = "apps/mobile";

/** Imports run one way. `files` may not import from `barred`, nor from dev/. */
function layer(files, barred, why) {
  const patterns = [
    { group: ["@isego/dev*", "**/dev/**"], message: "What ships knows nothing of dev/." },
    { group: barred, message: why },
  ];
  return { files, ignores: tests, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

const server = ["@isego/api", "@isego/services", "@isego/database", "node:*"];
const folders = (...names) => names.map((name) => `**/${name}/**`);

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/test-results/"]),
  expo,
  typescript.configs.strict,
  {
    rules: {
      // TypeScript checks these, and without parsing every library again.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      // `Promise<T | void>` is how a callback says that its answer is optional.
      "@typescript-eslint/no-invalid-void-type": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    // Drizzle works out a table's type from its column builders, so theirs must stay inferred.
    ignores: [...tests, "packages/database/src/tables/**", "**/*columns.ts"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["**/{babel,metro,jest}.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },

  // Playwright reads a fixture's needs from its first parameter, even when there are none.
  { files: ["e2e/**"], rules: { "no-empty-pattern": "off" } },

  layer(
    ["packages/contract/**"],
    ["@isego/*", "node:*"],
    "The contract stands alone, with no I/O.",
  ),
  layer(["packages/database/**"], ["@isego/api", "@isego/services"], "Tables know no rules."),
  layer(["packages/services/**"], ["@isego/api", "express"], "Rules know no HTTP."),
  layer(["apps/api/**"], ["@isego/mobile", "drizzle-orm"], "Queries belong in the services."),
  layer([`${app}/**`], server, "The contract is the app's only shared import."),
  layer(
    [`${app}/{app,components}/**`],
    [...server, "@tanstack/*", "axios"],
    "Screens reach the server through hooks.",
  ),
  layer(
    [`${app}/{hooks,providers}/**`],
    [...server, ...folders("components")],
    "Hooks know no components.",
  ),
  layer(
    [`${app}/runtime/**`],
    [...server, ...folders("components", "hooks", "providers")],
    "The runtime knows no React.",
  ),
  layer(
    [`${app}/{lib,stores,device}/**`],
    [...server, ...folders("components", "hooks", "providers", "runtime")],
    "These lie beneath the runtime.",
  ),

  {
    files: [`${app}/**`, "packages/contract/**"],
    ignores: tests,
    rules: {
      "no-restricted-properties": [
        "error",
        ...["Segmenter", "RelativeTimeFormat", "ListFormat", "DisplayNames", "Locale"].map(
          (property) => ({ object: "Intl", property, message: "Hermes lacks it." }),
        ),
      ],
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "navigator",
        "localStorage",
        "__DEV__",
      ],
    },
  },
  {
    files: [`${app}/{app,components}/**/*.tsx`],
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              "(aria-|spoken|accessibility)?[lL]abel",
              "title",
              "hint",
              "message",
              "placeholder",
              "action",
              "endLine",
            ],
          },
          callees: { exclude: ["t", "formatDate", "explain(Field)?"] },
          // Signs, and identifiers such as a tone's name.
          words: { exclude: [/^\P{L}*$/u, /^[a-z]+(-[a-z0-9]+)+$/] },
        },
      ],
    },
  },
);
