export { formatByteProgress, formatByteSize } from './formatByteSize';
export { formatFingerprint } from './formatFingerprint';
export { formatMilliseconds, formatSeconds } from './formatSeconds';
export {
  triggerErrorHaptic,
  triggerImpactHaptic,
  triggerSelectionHaptic,
  triggerSuccessHaptic,
} from './haptics';
export { findTextDirection, hasRightToLeftText, type TextDirection } from './textDirection';
