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

// A first test also pays for compiling React Native.
module.exports = { testTimeout: 60_000, projects: [project("ios"), project("android")] };
