import { computed, type ReadableAtom } from 'nanostores';

import type { LocalDatabase } from '@/storage';

import { countCharacters } from '../payloads/text';

export const MAX_NICKNAME_LENGTH = 30;

/** Settings that the peer never learns. */
export class ConversationSettings {
  readonly nickname: ReadableAtom<string | null>;
  readonly isTypingIndicatorEnabled: ReadableAtom<boolean>;

  constructor(private readonly database: LocalDatabase) {
    this.nickname = computed(database.preferences, (preferences) => preferences.nickname);
    this.isTypingIndicatorEnabled = computed(
      database.preferences,
      (preferences) => preferences.isTypingIndicatorEnabled,
    );
  }

  /** Blank input removes the nickname. */
  async setNickname(input: string): Promise<void> {
    const nickname = input.replace(/\s+/g, ' ').trim();
    const length = countCharacters(nickname);
    if (length > MAX_NICKNAME_LENGTH) {
      throw new RangeError(
        `nickname length ${length} exceeds MAX_NICKNAME_LENGTH ${MAX_NICKNAME_LENGTH}`,
      );
    }
    await this.database.runTransaction(({ preferences }) =>
      preferences.set('nickname', nickname || null),
    );
  }

  setTypingIndicatorEnabled(isEnabled: boolean): Promise<void> {
    return this.database.runTransaction(({ preferences }) =>
      preferences.set('isTypingIndicatorEnabled', isEnabled),
    );
  }
}
