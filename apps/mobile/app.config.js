// Adds the operator's push settings to app.json. Without them the phone gets no push token.
module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  extra: { ...config.extra, eas: { projectId: process.env.EXPO_PROJECT_ID } },
});
