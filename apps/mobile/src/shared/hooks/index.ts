export { useAnnouncement } from './useAnnouncement';
export { useAppService } from './useAppService';
export { useConversation } from './useConversation';
export { useIsShortWindow } from './useIsShortWindow';
export { useSession } from './useSession';
export { useStyles } from './useStyles';
export { useToast } from './useToast';
