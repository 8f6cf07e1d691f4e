const resolveWithWorklets = require("react-native-worklets/jest/resolver");

const FIREBASE_PACKAGES = /^@?firebase\//;

/** Returns the export conditions of the CommonJS build that behaves as the phone's does. */
function getFirebaseConditions(request) {
  // Only this build persists to AsyncStorage.
  if (request === "@firebase/auth") return ["react-native", "require"];
  // WebChannel, as on a phone. The emulator sometimes corrupts the Node build's gRPC streams.
  if (request === "@firebase/firestore") return ["browser", "require"];
  return ["node", "require"];
}

module.exports = function resolveModule(request, options) {
  // This entry exists only as an ES module. Its CommonJS twin has the same code and metadata.
  if (request === "libphonenumber-js/min/es6")
    return resolveModule("libphonenumber-js/min", options);

  const conditions = FIREBASE_PACKAGES.test(request)
    ? getFirebaseConditions(request)
    : options.conditions;
  return resolveWithWorklets(request, { ...options, conditions });
};
