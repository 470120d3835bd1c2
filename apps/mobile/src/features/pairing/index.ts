export { EnterCodeScreen } from './screens/EnterCodeScreen';
export { PairChoiceScreen } from './screens/PairChoiceScreen';
export { PairingFailureScreen } from './screens/PairingFailureScreen';
export { PairingSuccessScreen } from './screens/PairingSuccessScreen';
export { SharedSecretScreen } from './screens/SharedSecretScreen';
export { ShowCodeScreen } from './screens/ShowCodeScreen';
