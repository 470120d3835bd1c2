export { HistoryList } from './components/HistoryList';
export { HistoryPlaceholder } from './components/HistoryPlaceholder';
export { HistoryRow } from './components/HistoryRow';
export { HistoryScreen } from './components/HistoryScreen';
export { QueryStatus } from './components/QueryStatus';
export { useJumpToMessage } from './hooks/useJumpToMessage';
export { describeAttachment } from './utils/describeAttachment';
