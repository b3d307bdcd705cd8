const preset = require("jest-expo/android/jest-preset");

// These ship ES modules only, so Babel has to see them.
const ES_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@exodus/bytes",
  "@gorhom",
  "@shopify/flash-list",
  "p-limit",
  "qr/",
  "standard-navigation",
  "uuid",
  "yocto-queue",
];

module.exports = {
  preset: "jest-expo/android",
  setupFiles: ["<rootDir>/test/setup.js"],
  testMatch: ["<rootDir>/test/**/*.test.{js,jsx}"],
  testPathIgnorePatterns: ["<rootDir>/test/release/"],
  modulePathIgnorePatterns: ["<rootDir>/dev/package.json"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join("|")})`],
  testTimeout: 60_000,
};
