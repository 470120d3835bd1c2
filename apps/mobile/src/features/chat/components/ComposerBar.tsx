import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AttachButton, CameraButton } from '@/features/media';
import { RecordButton, RecordingPanel, useRecordingControls } from '@/features/voice';
import { Notice, SendButton } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { spacing, useTheme } from '@/theme';

import { useComposer } from '../hooks/useComposer';
import { buildStyles } from './styles/ComposerBar.styles';

/** Owns the text, so a keystroke renders nothing outside this component. */
export function ComposerBar({ onSent }: { onSent: () => void }) {
  const styles = useStyles(buildStyles);
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { text, hasText, isTooLong, errorMessage, changeText, sendText } = useComposer(onSent);
  const recording = useRecordingControls(onSent);

  function renderPrimaryButton() {
    if (recording.canSend) return <SendButton disabled={false} onPress={recording.sendRecording} />;
    if (hasText && !recording.isHeld) return <SendButton disabled={isTooLong} onPress={sendText} />;
    return <RecordButton controls={recording} />;
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <View style={styles.controls}>
        {/* The field stays mounted during a recording, so that a hold leaves the keyboard open. */}
        <View
          collapsable={false}
          aria-hidden={recording.hasRecording}
          style={[styles.textControls, recording.hasRecording && styles.hidden]}
        >
          <AttachButton />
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
            <View style={styles.fieldAccessory}>{!hasText && <CameraButton />}</View>
          </View>
        </View>
        {recording.hasRecording && <RecordingPanel controls={recording} />}
        {renderPrimaryButton()}
      </View>
    </View>
  );
}
