const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Sentry's browser replay and feedback widgets never run on a phone.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false, includeWebFeedback: false });

// Inline requires, which Expo leaves off, evaluate a module at its first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
