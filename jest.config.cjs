const { transform } = require("jest-expo/ios/jest-preset");

const ESM_PACKAGES =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|three|uuid|p-limit|yocto-queue|clipper2-ts";

module.exports = {
  preset: "jest-expo/ios",
  roots: ["<rootDir>/test/phone"],
  testMatch: ["**/*.test.js"],
  testTimeout: 240_000,
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  transform: {
    ...transform,
    "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform: "ios" } }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES}))`],
  moduleNameMapper: { "^@react-three/fiber$": "@react-three/fiber/native" },
};
