import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../hooks/useStyles';
import { Button } from './Button';
import { HeadingBlock } from './HeadingBlock';
import { buildStyles } from './styles/ConfirmationDialog.styles';

interface ConfirmationDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Also called for a tap on the backdrop and for Android's back button. */
  onCancel: () => void;
}

export function ConfirmationDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={StyleSheet.absoluteFill} />
        <View style={styles.dialog} onAccessibilityEscape={onCancel}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <HeadingBlock size="small" title={title} description={message} style={styles.heading} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
