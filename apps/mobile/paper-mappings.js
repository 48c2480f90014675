const paper = require("react-native-paper/lib/mappings.json");

// Paper's Babel plugin does not know where its themes are, and would bundle the whole library to reach them.
const theme = (name) => [name, { path: "lib/module/styles/themes/index.js", name }];

module.exports = {
  ...paper,
  mappings: { ...paper.mappings, ...Object.fromEntries(["MD3LightTheme", "MD3DarkTheme"].map(theme)) },
};
