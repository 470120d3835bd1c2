export { useAnnouncement } from './useAnnouncement';
export { useAppService } from './useAppService';
export { useConversation } from './useConversation';
export { useLoopProgress } from './useLoopProgress';
export { useSession } from './useSession';
export { useStyles } from './useStyles';
export { useToast } from './useToast';
