const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that match crash reports to source maps.
module.exports = getSentryExpoConfig(__dirname);
