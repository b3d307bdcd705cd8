// These run Expo's own tools on the project, so they need no React Native preset.
module.exports = {
  testEnvironment: "node",
  transform: {},
  // A cold export takes minutes on a small machine.
  testTimeout: 900_000,
};
