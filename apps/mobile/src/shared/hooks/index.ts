export { useAnnouncement } from './useAnnouncement';
export { useLoopProgress } from './useLoopProgress';
export { useStyles } from './useStyles';
export { useToast } from './useToast';
