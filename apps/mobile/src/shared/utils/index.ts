export { formatFingerprint } from './formatFingerprint';
export { triggerErrorHaptic, triggerSelectionHaptic, triggerSuccessHaptic } from './haptics';
