import { Pressable, TextInput, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AttachButton, CameraButton } from '@/features/media';
import { RecordButton, RecordingPanel, useRecordingControls } from '@/features/voice';
import { FieldError, SendButton } from '@/shared/components';
import { useIsShortWindow, usePeerName, useStyles } from '@/shared/hooks';
import { openKeyboard } from '@/shared/utils/openKeyboard';
import { spacing, useTheme } from '@/theme';

import { useComposer } from '../hooks/useComposer';
import { useInteractionState } from '../hooks/useInteractionState';
import { useMessageEditor } from '../hooks/useMessageEditor';
import { useReplyTarget } from '../hooks/useReplyTarget';
import { validateText } from '../utils/validateText';
import { ComposerQuote } from './ComposerQuote';
import { buildStyles, getMaxInputHeight, MAX_FONT_SCALE } from './styles/ComposerBar.styles';

/** Owns the text, so a keystroke renders nothing outside this component. */
export function ComposerBar({ onSent }: { onSent: () => void }) {
  const styles = useStyles(buildStyles);
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const maxInputHeight = getMaxInputHeight(useWindowDimensions().fontScale, useIsShortWindow());
  const { midSentencePeerName } = usePeerName();
  const { inputRef } = useInteractionState();
  const composer = useComposer(onSent);
  const editor = useMessageEditor();
  const { replyTarget, cancelReply } = useReplyTarget();
  const recording = useRecordingControls(onSent);
  const { text, changeText } = editor ?? composer;
  const { hasText, isValid, lengthError } = validateText(text);
  const errorMessage = lengthError ?? composer.storageError;

  function renderPrimaryButton() {
    if (editor) {
      return (
        <SendButton
          label="Save edit"
          icon="checkmark"
          disabled={!isValid}
          onPress={editor.saveEdit}
        />
      );
    }
    if (recording.canSend) return <SendButton disabled={false} onPress={recording.sendRecording} />;
    if (hasText && !recording.isHeld) {
      return <SendButton disabled={!isValid} onPress={composer.sendText} />;
    }
    return <RecordButton controls={recording} />;
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
      {errorMessage !== null && (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      )}
      {editor && (
        <ComposerQuote
          title="Editing message"
          message={editor.message}
          cancelLabel="Cancel edit"
          onCancel={editor.closeEditor}
        />
      )}
      {!editor && replyTarget && (
        <ComposerQuote
          title={`Replying to ${replyTarget.isOutgoing ? 'yourself' : midSentencePeerName}`}
          message={replyTarget}
          cancelLabel="Cancel reply"
          onCancel={cancelReply}
        />
      )}
      <View style={[styles.controls, !editor && styles.controlsWithAttachButton]}>
        {/* During a hold the field is only transparent, so that the keyboard stays open. */}
        <View
          collapsable={false}
          style={[
            styles.textControls,
            recording.isHeld && styles.transparent,
            recording.canSend && styles.hidden,
          ]}
        >
          {!editor && <AttachButton />}
          {/* The input is one line high, and Android ignores `hitSlop` on a TextInput. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => openKeyboard(inputRef.current)}
            style={[styles.field, errorMessage !== null && styles.invalidField]}
          >
            <TextInput
              ref={inputRef}
              multiline
              aria-label="Message"
              placeholder="Message"
              placeholderTextColor={colors.textMuted}
              selectionColor={colors.accent}
              keyboardAppearance={colorScheme}
              autoComplete="off"
              value={text}
              onChangeText={changeText}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.input, { maxHeight: maxInputHeight }]}
            />
            <View style={styles.fieldAccessory}>{!hasText && !editor && <CameraButton />}</View>
          </Pressable>
        </View>
        {recording.hasRecording && <RecordingPanel controls={recording} />}
        {renderPrimaryButton()}
      </View>
    </View>
  );
}
