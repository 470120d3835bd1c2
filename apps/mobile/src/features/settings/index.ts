export { FingerprintScreen } from './screens/FingerprintScreen';
export { SettingsScreen } from './screens/SettingsScreen';
