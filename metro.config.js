const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that match crash reports to source maps.
const config = getSentryExpoConfig(__dirname);

// toastify-react-native requires ten icon sets as optional dependencies, and Toaster draws none of
// them. Excluding every set but the app's own keeps their fonts out of the bundles.
const unusedIconSets = [
  /node_modules[\\/]react-native-vector-icons[\\/]/,
  /node_modules[\\/]@expo[\\/]vector-icons[\\/](?!MaterialCommunityIcons)[A-Z]\w+\.js$/,
];
config.resolver.blockList = [config.resolver.blockList, unusedIconSets].flat();

module.exports = config;
