// Packages that ship JSX, Flow or ES modules.
const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "lucide-react-native",
  "nativewind",
  "standard-navigation"
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["**/__tests__/**/*.test.js?(x)"],
    resolver: "<rootDir>/jest/resolver.js",
    moduleNameMapper: { "\\.css$": "<rootDir>/jest/stylesheet.js", "^@/(.*)$": "<rootDir>/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/jest/setup.js"],
    transform: {
      "\\.[jt]sx?$": createBabelTransform(platform),
      "\\.mjs$": createBabelTransform(platform)
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`]
  };
}

function createBabelTransform(platform) {
  const caller = { name: "metro", bundler: "jest", platform };
  return ["babel-jest", { caller, configFile: require.resolve("./babel.config.js") }];
}

// The Firebase SDK needs Node's fetch, which Expo otherwise replaces with its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 120_000 };
