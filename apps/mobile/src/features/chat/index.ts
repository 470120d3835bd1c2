export { usePeerName } from './hooks/usePeerName';
export { useTimeFormat } from './hooks/useTimeFormat';
export { ChatScreen } from './screens/ChatScreen';
