import { registerRootComponent } from 'expo';
import { createElement, Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../../apps/mobile/App';
import type { AppAdapters } from '../../apps/mobile/src/types/adapters';

// The imports are dynamic because some native modules throw when a browser loads them.
async function loadAdapters(): Promise<AppAdapters> {
  if (Platform.OS === 'web') return (await import('./browserAdapters')).createBrowserAdapters();
  return (await import('./phoneAdapters')).createPhoneAdapters();
}

const adaptersPromise = loadAdapters();

function DevApp(): ReactElement {
  return createElement(App, { adapters: use(adaptersPromise) });
}

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
