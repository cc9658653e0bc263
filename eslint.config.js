import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const forbidImports = (target, from) => ({ target, from });

// Imports run one way: screens, state, services, domain.
const IMPORT_ZONES = [
  forbidImports(
    ["./App.js", "./index.js", "./src", "./domain", "./scene", "./server", "./dashboard", "./theme"],
    ["./dev", "./test"],
  ),
  forbidImports("./dev", "./test"),
  forbidImports(["./App.js", "./src/!(device)/**", "./src/device/*.js", "./dev"], "./src/device/native"),
  forbidImports("./src", ["./server", "./dashboard"]),
  forbidImports(["./src/screens", "./src/navigation"], ["./src/services", "./src/device"]),
  forbidImports(
    ["./src/components", "./src/utils"],
    ["./src/screens", "./src/state", "./src/services", "./src/device"],
  ),
  forbidImports("./src/state", ["./src/screens", "./src/components", "./src/device"]),
  forbidImports("./src/services", ["./src/screens", "./src/components", "./src/state", "./src/device", "./scene"]),
  forbidImports("./scene", ["./src", "./server", "./dashboard"]),
  forbidImports("./server", ["./src", "./scene", "./dashboard"]),
  forbidImports("./dashboard", ["./src", "./server"]),
  forbidImports(["./domain", "./theme"], ["./src", "./scene", "./server", "./dashboard"]),
];

const restrictPackages = (files, regex, message) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
});

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "test-results/", "ios/", "android/"]),
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "no-shadow": "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
      "react/no-unescaped-entities": "off",
    },
  },
  { files: ["server/**", "dev/**", "test/**", ".ci/**", "*.cjs"], languageOptions: { globals: globals.node } },
  { files: ["test/phone/**"], languageOptions: { globals: globals.jest } },
  // fiber's elements take three.js properties.
  { files: ["scene/**", "dev/device/scanner.js"], rules: { "react/no-unknown-property": "off" } },
  {
    ignores: ["dev/**", "test/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Identifier[name=/^(__DEV__|NODE_ENV)$/]",
          message: "Pass a Device from dev/ instead of testing for development.",
        },
      ],
    },
  },
  restrictPackages(
    ["domain/**", "src/services/**"],
    "^(react|@react|expo|zustand|node:)",
    "Services and rules run without React, Expo or Node.",
  ),
  restrictPackages(
    ["scene/**"],
    "^(?!(react|three|@react-three/fiber)$)[^.]",
    "The scene imports only React, three and fiber.",
  ),
]);
