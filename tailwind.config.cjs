const { tailwindPreset } = require("./theme/tailwindPreset.js");

module.exports = {
  content: { relative: true, files: ["./App.js", "./src/**/*.js", "./theme/tones.js", "./dev/{panel,device}/*.js"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  ...tailwindPreset,
};
