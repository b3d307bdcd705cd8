const { version } = require("../package.json");

module.exports = {
  name: "Boardwand",
  slug: "boardwand-preview",
  version,
  platforms: ["web"],
  web: {
    bundler: "metro",
    output: "single",
    favicon: require.resolve("../assets/favicon.png"),
  },
};
