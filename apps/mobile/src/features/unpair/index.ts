export { UnpairSheets } from './components/UnpairSheets';
export { EraseScreen } from './screens/EraseScreen';
export { UnpairScreen } from './screens/UnpairScreen';
