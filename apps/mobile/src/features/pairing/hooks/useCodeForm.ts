import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { PAIRING_CODE_WORD_COUNT } from '@/services';
import { useSession } from '@/shared/hooks';
import { triggerErrorHaptic } from '@/shared/utils';

import {
  CODE_ERROR_MESSAGES,
  describeInvalidWord,
  type CodeError,
} from '../utils/codeErrorMessages';
import {
  applyCodeInput,
  findWordSuggestions,
  isCompleteCode,
  isInvalidWord,
} from '../utils/codeInput';

const EMPTY_WORDS = Array.from({ length: PAIRING_CODE_WORD_COUNT }, () => '');

export type CodeForm = ReturnType<typeof useCodeForm>;

export function useCodeForm() {
  const { pairing } = useSession();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [words, setWords] = useState(EMPTY_WORDS);
  // Not cleared on blur, so that a suggestion still has a target after the keyboard closes.
  const [focusedIndex, setFocusedIndex] = useState(0);
  const [error, setError] = useState<CodeError | null>(null);
  const [isJoining, setIsJoining] = useState(false);

  const fields = words.map((word, index) => ({
    word,
    isInvalid: isInvalidWord(word, index === focusedIndex),
  }));
  const invalidField = fields.find((field) => field.isInvalid);
  const invalidWordMessage = invalidField && describeInvalidWord(invalidField.word);
  const canJoin = isCompleteCode(words);

  function registerInput(index: number, input: TextInput | null) {
    inputsRef.current[index] = input;
  }

  function changeWord(index: number, text: string) {
    if (isJoining) return;
    const result = applyCodeInput(words, index, text);
    if (!result.ok) {
      setError(result.error);
      return;
    }
    setError(null);
    setWords(result.words);
    inputsRef.current[result.focusIndex]?.focus();
  }

  /** The return key joins with a complete code, and otherwise ends the word as a space does. */
  function submitWord(index: number) {
    if (canJoin) void joinRoom();
    else changeWord(index, `${words[index]} `);
  }

  async function joinRoom() {
    if (isJoining) return;
    // On a small phone the keyboard would cover the error message.
    Keyboard.dismiss();
    setError(null);
    setIsJoining(true);
    const joinError = await pairing.joinWithCode(words);
    setIsJoining(false);
    setError(joinError);
    if (joinError) triggerErrorHaptic();
  }

  return {
    fields,
    suggestions: findWordSuggestions(words[focusedIndex] ?? ''),
    errorMessage: error ? CODE_ERROR_MESSAGES[error] : invalidWordMessage,
    canJoin,
    isJoining,
    registerInput,
    setFocusedIndex,
    focusPreviousField: (index: number) => inputsRef.current[index - 1]?.focus(),
    selectSuggestion: (word: string) => changeWord(focusedIndex, word),
    changeWord,
    submitWord,
    joinRoom,
  };
}
