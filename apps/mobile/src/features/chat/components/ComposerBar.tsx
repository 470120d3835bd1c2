import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { spacing, useTheme } from '@/theme';

import { useComposer } from '../hooks/useComposer';
import { SendButton } from './SendButton';
import { buildStyles } from './styles/ComposerBar.styles';

/** Owns the text, so a keystroke renders nothing outside this component. */
export function ComposerBar({ onSent }: { onSent: () => void }) {
  const styles = useStyles(buildStyles);
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { text, canSend, errorMessage, changeText, sendText } = useComposer(onSent);

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <View style={styles.controls}>
        <View style={[styles.field, errorMessage !== null && styles.invalidField]}>
          <TextInput
            multiline
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.accent}
            keyboardAppearance={colorScheme}
            autoComplete="off"
            value={text}
            onChangeText={changeText}
            hitSlop={spacing.sm}
            maxFontSizeMultiplier={2}
            style={styles.input}
          />
        </View>
        <SendButton disabled={!canSend} onPress={sendText} />
      </View>
    </View>
  );
}
