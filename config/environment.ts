// Expo inlines EXPO_PUBLIC_* variables at build time, and only where they are spelled out in full.

/** Origin of the Highbeam server. Required. */
export const configuredApiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;

/** Crash reporting is disabled while this is unset. */
export const sentryDsn: string | undefined = process.env.EXPO_PUBLIC_SENTRY_DSN;
