const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer imports only from the layers after it.
const LAYERS = [
  "screens",
  "components",
  "hooks",
  "context",
  "store",
  "monitor",
];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  })),
  {
    target: "./src/utils",
    from: LAYERS.map((above) => `./src/${above}`),
  },
  {
    target: "./src/components/ui",
    from: ["./src/components/features", "./src/store", "./src/monitor"],
    message: "The kit knows nothing of monitors.",
  },
  {
    target: ["./src/!(device)/**/*", "./src/*.{js,jsx}"],
    from: "./src/device/**/*",
    message: "Only index.js imports the device adapters.",
  },
  {
    target: ["./src", "./constants", "./index.js"],
    from: ["./dev", "./test"],
    message: "The release has to work with dev/ and test/ deleted.",
  },
  {
    target: "./dev/simulator",
    from: "./src",
    message:
      "The simulator shares nothing with the app, so that it can disagree.",
  },
];

// Node and browsers have these, so no test would notice that the phone does not.
const message = "Hermes or React Native lacks this.";
const MISSING_ON_PHONE = [
  ...[
    "RelativeTimeFormat",
    "ListFormat",
    "Segmenter",
    "DisplayNames",
    "Locale",
  ].map((property) => ({ object: "Intl", property, message })),
  { object: "Object", property: "groupBy", message },
  { object: "Map", property: "groupBy", message },
  { object: "Promise", property: "withResolvers", message },
  { object: "signal", property: "reason", message },
  { property: "throwIfAborted", message },
  { property: "toSorted", message },
];

module.exports = defineConfig([
  globalIgnores(["android", "**/dist", "**/.expo", "**/test-results"]),
  expo,
  {
    settings: {
      "import/resolver": { typescript: { project: "jsconfig.json" } },
    },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-named-as-default-member": "off",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**", "index.js"],
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "no-restricted-globals": [
        "error",
        "Buffer",
        "__DEV__",
        "process",
        "window",
        "document",
      ],
      "no-restricted-properties": ["error", ...MISSING_ON_PHONE],
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Platform", "Alert"],
          message: "The phone and the preview run the same code.",
        },
        ...["@expo/vector-icons", "@expo-google-fonts/urbanist"].map(
          (name) => ({
            name,
            message: "Import the one file: the root brings in every font.",
          }),
        ),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Colours live in constants/.",
        },
      ],
    },
  },
  {
    files: ["*.config.js", "dev/**", "test/**", "scripts/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
