export { HistoryList } from './components/HistoryList';
export { HistoryRow } from './components/HistoryRow';
export { HistoryScreen } from './components/HistoryScreen';
export { QueryStatus } from './components/QueryStatus';
export { useJumpToMessage } from './hooks/useJumpToMessage';
export { describeAttachment } from './utils/describeAttachment';
