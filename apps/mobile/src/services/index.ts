export type { ConnectionStatus } from '@/relay';
export type { Message } from '@/storage';

export { AppService, type AppState, type LaunchFailureReason } from './app/AppService';
export type { Session } from './app/Session';
export type { Conversation } from './messaging/Conversation';
export { countCharacters, MAX_TEXT_LENGTH, TextTooLongError } from './messaging/text';
export type { Timeline, TimelineState } from './messaging/Timeline';
export * from './pairing';
