import expoConfig from "eslint-config-expo/flat.js";
import prettierConfig from "eslint-config-prettier/flat";
import i18nextPlugin from "eslint-plugin-i18next";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const TEST_FILES = ["**/__tests__/**", "mobile/jest/**"];

const DEV_IMPORTS = {
  regex: "(^|/)(dev|e2e)/|^@shayyal/dev",
  message: "Only a test may import dev tooling."
};
const APP_IMPORTS = [
  DEV_IMPORTS,
  { regex: "^@shayyal/backend(?!/domain/)", message: "The app imports only the backend's domain." },
  {
    regex: "^(zod|date-fns|date-fns/locale|lucide-react-native)$",
    message: "Metro bundles the whole index. Import a subpath."
  }
];
const DEVICE_ADAPTER_IMPORTS = {
  regex: "^@/adapters/(?!registry)",
  message: "An entry point passes adapters in. Use getAdapters()."
};

/** The directories of mobile/src that each directory must not import. */
const HIGHER_LAYERS = {
  screens: [],
  components: ["screens", "sync"],
  sync: ["screens", "components"],
  realtime: ["screens", "components", "sync"],
  "{state,i18n,design}": ["screens", "components", "sync", "realtime"],
  "{api,maps}": ["screens", "components", "sync", "realtime", "state"]
};

/** Code that works in the browser preview and fails on a phone. */
const PHONE_FAULTS = [
  [
    'Property[key.name="color"] > Literal[value="transparent"]',
    "Android draws transparent text in black."
  ],
  [
    'CallExpression[callee.object.name="router"][callee.property.name="push"]',
    "A double tap pushes twice. Use router.navigate."
  ],
  [
    'JSXOpeningElement[name.name=/^(BlurView|LinearGradient|Svg)$/] > JSXAttribute[name.name="className"]',
    "nativewind ignores className on this component. Use style."
  ],
  [
    'JSXOpeningElement[name.object.name="Animated"] > JSXAttribute[name.name="className"]',
    "nativewind does not style Animated components. Use style."
  ],
  [
    "MemberExpression[property.name=/^(toSorted|groupBy|toLocale(Date|Time)?String)$/]",
    "Hermes lacks this method, or formats with the phone's calendar."
  ],
  [
    "MemberExpression[object.name=/^(Intl|crypto|document|window|localStorage)$/]",
    "This global is missing or partial on Hermes."
  ]
].map(([selector, message]) => ({ selector, message }));

function restrictImports(filePattern, patterns) {
  return {
    files: [filePattern],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] }
  };
}

function restrictLayerImports([layer, higherLayers]) {
  const upwardImports = higherLayers.map((name) => ({
    regex: `^(@|\\.\\.)/${name}/`,
    message: `${layer} is below ${name}, and imports run one way.`
  }));
  return restrictImports(`mobile/src/${layer}/**`, [
    ...APP_IMPORTS,
    DEVICE_ADAPTER_IMPORTS,
    ...upwardImports
  ]);
}

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", ".cache/", "test-results/"]),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "no-nested-ternary": "error",
      "prefer-const": "error",
      "max-lines": ["error", 300],
      // This plugin's resolver reads neither `exports` maps nor the `@/` alias.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off"
    }
  },
  {
    files: ["mobile/**/__tests__/**", "mobile/jest/**", "benchmarks/app/**"],
    languageOptions: { globals: globals.jest }
  },

  restrictImports("backend/**", [DEV_IMPORTS]),
  restrictImports("backend/src/domain/**", [
    {
      regex: "^(\\.\\./|node:|firebase)",
      message: "The domain is pure, and runs on the phone too."
    }
  ]),
  restrictImports("mobile/**", APP_IMPORTS),
  Object.entries(HIGHER_LAYERS).map(restrictLayerImports),

  {
    files: ["mobile/src/**", "backend/src/domain/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-syntax": ["error", ...PHONE_FAULTS] }
  },
  {
    files: ["mobile/src/{screens,components}/**"],
    ignores: TEST_FILES,
    plugins: { i18next: i18nextPlugin },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              "aria-label",
              "body",
              "caption",
              "hint",
              "label",
              "message",
              "placeholder",
              "subtitle",
              "text",
              "title"
            ]
          },
          callees: { exclude: ["t", "bindField"] },
          words: { exclude: ["[^A-Za-z\\u0621-\\u064A]+"] }
        }
      ]
    }
  }
]);
