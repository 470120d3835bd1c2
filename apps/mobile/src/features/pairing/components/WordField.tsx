import type { Ref } from 'react';
import { View, type TextInput, type TextInputKeyPressEvent } from 'react-native';

import { isPairingWord } from '@/services';
import { Icon, TextField } from '@/shared/components';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { styles } from './styles/WordField.styles';
import { WordNumber } from './WordNumber';

interface WordFieldProps {
  ref: Ref<TextInput>;
  index: number;
  word: string;
  isInvalid: boolean;
  returnKeyType: 'next' | 'go';
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onSubmitEditing: () => void;
  onBackspaceWhenEmpty: () => void;
}

export function WordField({ index, word, onBackspaceWhenEmpty, ...fieldProps }: WordFieldProps) {
  const { isNarrow } = useLayoutSize();
  const isValid = isPairingWord(word);

  function handleKeyPress(event: TextInputKeyPressEvent) {
    if (event.nativeEvent.key !== 'Backspace' || word !== '') return;
    event.preventDefault();
    onBackspaceWhenEmpty();
  }

  // In a narrow field the check mark replaces the number, so that the longest words fit.
  return (
    <TextField
      {...fieldProps}
      label={`Word ${index + 1}`}
      isLabelHidden
      value={word}
      autoFocus={index === 0}
      keyboardType="ascii-capable"
      submitBehavior="submit"
      onKeyPress={handleKeyPress}
      inputStyle={[styles.input, isNarrow && styles.narrowInput]}
      isValid={isValid && !isNarrow}
      leading={
        <View style={styles.leading}>
          {isValid && isNarrow ? (
            <Icon name="checkmark-circle" size={16} color="secondary" />
          ) : (
            <WordNumber index={index} />
          )}
        </View>
      }
    />
  );
}
