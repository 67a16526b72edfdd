import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds Firebase to app.json. Only `expo prebuild` and native builds read the two Firebase files. */
export default function buildAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: './GoogleService-Info.plist' },
    android: { ...config.android, googleServicesFile: './google-services.json' },
    plugins: [
      ...(config.plugins ?? []),
      // With Swift Package Manager, version 26.4 fails `pod install` or the upload of debug symbols.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
    ],
  };
}
