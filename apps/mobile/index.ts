import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { startCrashlyticsReporter } from './src/adapters/crashlyticsReporter';
import { createNativeAdapters } from './src/adapters/nativeAdapters';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set to the API address when the app is bundled');

const adapters = createNativeAdapters(new URL(serverUrl).origin, startCrashlyticsReporter());

registerRootComponent(() => createElement(App, { adapters }));
