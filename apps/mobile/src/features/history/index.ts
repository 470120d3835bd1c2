export { HistoryList } from './components/HistoryList';
export { HistoryRow } from './components/HistoryRow';
export { HistoryScreen } from './components/HistoryScreen';
export { QueryStatus } from './components/QueryStatus';
export { SkeletonBar } from './components/Skeleton';
export { SkeletonRows } from './components/SkeletonRows';
export { useJumpToMessage } from './hooks/useJumpToMessage';
export { describeAttachment } from './utils/describeAttachment';
