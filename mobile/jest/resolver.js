const resolveWithWorklets = require("react-native-worklets/jest/resolver");

const NODE_PACKAGES = /(^|node_modules\/)(@?firebase|@grpc|protobufjs)(\/|$)/;

/** Resolves the Firebase SDK to its Node build, which can reach the emulators from Jest. */
module.exports = function resolveModule(request, options) {
  const isNodePackage = NODE_PACKAGES.test(request) || NODE_PACKAGES.test(options.basedir);
  const conditions = isNodePackage ? ["node", "require", "default"] : options.conditions;
  return resolveWithWorklets(request, { ...options, conditions });
};
