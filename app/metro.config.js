const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Sentry's browser replay and feedback widgets never run on a phone.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false, includeWebFeedback: false });
