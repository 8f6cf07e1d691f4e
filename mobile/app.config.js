const REQUIRED_VARIABLES = [
  "EXPO_PUBLIC_FIREBASE_API_KEY",
  "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
  "EXPO_PUBLIC_FIREBASE_APP_ID",
  "GOOGLE_MAPS_ANDROID_API_KEY",
  "GOOGLE_SERVICES_FILE"
];

/** Adds the deployment's settings to app.json. */
module.exports = function createConfig({ config }) {
  const { env } = process;
  const missingVariables = REQUIRED_VARIABLES.filter((name) => !env[name]);
  // `npm run build` sets BUNDLE_ONLY: it compiles the JavaScript and makes no installable app.
  if (missingVariables.length > 0 && !env.BUNDLE_ONLY) {
    throw new Error(
      `Missing environment variables: ${missingVariables.join(", ")}. See .env.example.`
    );
  }

  return {
    ...config,
    android: { ...config.android, googleServicesFile: env.GOOGLE_SERVICES_FILE },
    plugins: [
      ...config.plugins,
      ["react-native-maps", { androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY }]
    ]
  };
};
