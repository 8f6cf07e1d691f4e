// Packages that ship JSX, Flow or ES modules, and the parts of them that are plain CommonJS.
const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "lucide-react-native",
  "nativewind",
  "p-timeout",
  "standard-navigation"
];
const TRANSPILED_PATHS = ["/expo-router/build/", "/lib/commonjs/.*\\.js$"];

/** The tests of code that is the same on both platforms run on iOS only. */
const PLATFORM_INDEPENDENT_TESTS = ["/src/(design|i18n|maps|realtime|state|sync)/", "app-config"];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: [`**/__tests__/**/*.test?(.${platform}).js?(x)`],
    testPathIgnorePatterns: platform === "android" ? PLATFORM_INDEPENDENT_TESTS : [],
    testEnvironment: "<rootDir>/jest/environment.js",
    testEnvironmentOptions: { platform },
    resolver: "<rootDir>/jest/resolver.js",
    moduleNameMapper: { "\\.css$": "<rootDir>/jest/stylesheet.js", "^@/(.*)$": "<rootDir>/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/jest/setup.js"],
    transform: {
      "\\.[jt]sx?$": createBabelTransform(platform),
      "\\.mjs$": createBabelTransform(platform)
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      ...TRANSPILED_PATHS
    ]
  };
}

function createBabelTransform(platform) {
  const caller = { name: "metro", bundler: "jest", platform };
  return ["babel-jest", { caller, configFile: require.resolve("./babel.config.js") }];
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  globalSetup: require.resolve("./jest/compile-stylesheet.js"),
  // All workers share one set of emulators.
  maxWorkers: 4,
  testTimeout: 120_000
};
