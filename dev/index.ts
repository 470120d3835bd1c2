import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Appearance } from 'react-native';

import { GRANTED_PERMISSIONS } from './adapters';
import { createBrowserDevice } from './adapters/createBrowserDevice';
import { cancelClicksAfterGestures } from './device/cancelClicksAfterGestures';
import { DeviceApp } from './device/DeviceApp';
import { DeviceControls } from './device/DeviceControls';
import { keepFocusOnSubmit } from './device/keepFocusOnSubmit';
import { setDocumentColorScheme } from './device/setDocumentColorScheme';
import { PreviewPage } from './page/PreviewPage';

const DEFAULT_RELAY_PORT = 3000;

const query = new URLSearchParams(location.search);
const deviceName = query.get('device');
const relayUrl =
  query.get('relay') ?? `${location.protocol}//${location.hostname}:${DEFAULT_RELAY_PORT}`;

if (deviceName) {
  const controls = new DeviceControls(createBrowserDevice(deviceName), relayUrl);
  window.deviceControls = controls;
  Appearance.setColorScheme = setDocumentColorScheme;
  window.addEventListener('keydown', keepFocusOnSubmit, { capture: true });
  cancelClicksAfterGestures();
  // Permissions are not stored, and a page reload must not revoke them.
  controls.device.permissions.statuses.set(GRANTED_PERMISSIONS);
  // `launch=manual` lets a test prepare the storage first.
  if (query.get('launch') !== 'manual') controls.launchApp();
  registerRootComponent(() => createElement(DeviceApp, { controls }));
} else {
  registerRootComponent(() => createElement(PreviewPage, { relayUrl }));
}
