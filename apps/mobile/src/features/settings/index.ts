export { FingerprintScreen } from './screens/FingerprintScreen';
export { NicknameScreen } from './screens/NicknameScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { SettingsScreen } from './screens/SettingsScreen';
