import type { JoinError } from '@/services';
import type { IconName } from '@/shared/components';

export type CodeError = JoinError | 'tooManyWords';

interface ErrorMessage {
  title: string;
  message: string;
  /** Defaults to `danger`. */
  tone?: 'warning';
  icon?: IconName;
}

const CONNECTION_ERROR_STYLE = { tone: 'warning', icon: 'cloud-offline-outline' } as const;

export const CODE_ERROR_MESSAGES: Record<CodeError, ErrorMessage> = {
  codeUnknown: {
    title: "This code wasn't found",
    message: 'Check the words and their order.',
  },
  codeExpired: {
    title: 'Code expired',
    message: 'Ask your person to create a new one.',
  },
  roomFull: {
    title: 'This code is already in use',
    message: 'A code works once. Ask your person to create a new one.',
  },
  rateLimited: {
    title: 'Too many tries',
    message: 'Wait a minute, then join again.',
  },
  offline: {
    ...CONNECTION_ERROR_STYLE,
    title: "You're offline",
    message: 'Connect to the internet, then join again.',
  },
  unreachable: {
    ...CONNECTION_ERROR_STYLE,
    title: "Can't reach Sotto",
    message: 'Wait a moment, then join again.',
  },
  tooManyWords: {
    title: 'Too many words',
    message: 'Paste only the six words of the code.',
  },
};

export function describeInvalidWord(word: string): ErrorMessage {
  return {
    title: `“${word}” isn't in the word list`,
    message: 'Check the spelling, or ask to hear it again.',
  };
}
