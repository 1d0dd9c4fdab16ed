const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer imports only from its own group and from the groups after it.
const LAYER_GROUPS = [
  ["navigation"],
  ["screens"],
  ["components", "hooks", "theme"],
  ["store"],
  ["services"],
  ["database"],
  ["types"],
];

function getLayerPaths(layers) {
  return layers.map((layer) => `./src/${layer}`);
}

const layerZones = LAYER_GROUPS.slice(1).map((layers, index) => ({
  target: getLayerPaths(layers),
  from: getLayerPaths(LAYER_GROUPS.slice(0, index + 1).flat()),
}));

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "coverage/"] },
  expoConfig,
  {
    rules: {
      "func-style": ["error", "declaration", { allowArrowFunctions: true }],
      "import/order": [
        "error",
        {
          groups: [
            ["builtin", "external"],
            ["parent", "sibling", "index"],
          ],
          "newlines-between": "always",
        },
      ],
      // TypeScript checks these, without parsing every dependency again.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["src/**", "App.tsx", "index.tsx"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: ["./src", "./App.tsx", "./index.tsx"], from: ["./dev", "./test", "./bench"] },
            {
              target: [
                ...getLayerPaths(LAYER_GROUPS.flat()),
                "./src/RootProviders.tsx",
                "./App.tsx",
              ],
              from: "./src/platform",
            },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "parse", message: "Hermes parses fewer formats than Node." },
        { property: "toSorted", message: "Hermes does not implement toSorted." },
      ],
    },
  },
  {
    files: ["src/services/**", "src/database/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?(react|expo)",
              message: "services/ and database/ must run without React, React Native and Expo.",
            },
          ],
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
