const untranspiled = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "color",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  setupFiles: ["<rootDir>/testing/setup.ts"],
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join("|")}))`],
});

module.exports = { projects: [project("ios"), project("android")] };
