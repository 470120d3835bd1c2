import { useRef } from 'react';
import { TextInput, View } from 'react-native';

import { Icon, IconButton } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { openKeyboard } from '@/shared/utils/openKeyboard';
import { useTheme } from '@/theme';

import { buildStyles } from './styles/SearchBar.styles';

interface SearchBarProps {
  text: string;
  onChangeText: (text: string) => void;
  onBack: () => void;
}

export function SearchBar({ text, onChangeText, onBack }: SearchBarProps) {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles(buildStyles);
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChangeText('');
    openKeyboard(inputRef.current);
  }

  return (
    <View style={styles.container}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.field}>
        <Icon name="search-outline" size={18} color="textMuted" />
        <TextInput
          ref={inputRef}
          aria-label="Search messages"
          placeholder="Search messages"
          value={text}
          onChangeText={onChangeText}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          autoComplete="off"
          maxFontSizeMultiplier={2}
          returnKeyType="search"
          selectionColor={colors.accent}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={colorScheme}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textMuted"
            onPress={clearText}
          />
        )}
      </View>
    </View>
  );
}
