// This import must stay first: some libraries look for `crypto.getRandomValues` as they load.
import '@/platform/native/installRandomValues';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeAdapters, resolveRelayUrl } from '@/platform/native';

const adapters = createNativeAdapters();
const relayUrl = resolveRelayUrl({
  configuredUrl: process.env.EXPO_PUBLIC_RELAY_URL,
  metroHostUri: Constants.expoConfig?.hostUri,
  isDevelopmentBuild: __DEV__,
});

registerRootComponent(() => createElement(App, { adapters, relayUrl }));
