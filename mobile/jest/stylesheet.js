// Loaded in place of global.css. nativewind applies no class under Jest unless it is told to.
require("react-native-css-interop/dist/runtime/components");
require("nativewind").StyleSheet.registerCompiled(require("../../.cache/native-stylesheet.json"));
