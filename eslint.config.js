import expoConfig from "eslint-config-expo/flat.js";
import prettierConfig from "eslint-config-prettier/flat";
import i18nextPlugin from "eslint-plugin-i18next";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", ".cache/", "test-results/"]),
  expoConfig,
  prettierConfig,
  {
    plugins: { i18next: i18nextPlugin },
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off"
    }
  },
  {
    files: ["mobile/**/__tests__/**", "mobile/jest/**"],
    languageOptions: { globals: globals.jest }
  }
]);
