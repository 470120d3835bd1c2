export { formatByteProgress, formatByteSize } from './formatByteSize';
export { formatFingerprint } from './formatFingerprint';
export { formatSeconds } from './formatSeconds';
export { triggerErrorHaptic, triggerSelectionHaptic, triggerSuccessHaptic } from './haptics';
