import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/**
 * The app is in English. On a phone set to Arabic or Hebrew, React Native would mirror its layout but not its
 * transforms, which moves the chat head off the screen.
 */
function withLeftToRightLayout(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

/** Adds Firebase to app.json. Only `expo prebuild` and native builds read the two Firebase files. */
export default function buildAppConfig({ config }: ConfigContext): ExpoConfig {
  return withLeftToRightLayout({
    ...(config as ExpoConfig),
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
  });
}
