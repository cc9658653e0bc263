const { expo } = require("../app.json");

module.exports = {
  name: expo.name,
  slug: expo.slug,
  platforms: ["web"],
  web: { favicon: require.resolve("../assets/favicon.png") },
};
