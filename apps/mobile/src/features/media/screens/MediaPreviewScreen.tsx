import { useStore } from '@nanostores/react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isSendableItem } from '@/services';
import { ConfirmationDialog, IconButton, StatusPanel } from '@/shared/components';
import { useAppService, usePeerName, useStyles } from '@/shared/hooks';
import { spacing } from '@/theme';

import { CaptionBar } from '../components/CaptionBar';
import { MediaScreen } from '../components/MediaScreen';
import { MediaTopBar } from '../components/MediaTopBar';
import { PreparationBar } from '../components/PreparationBar';
import { PreviewItem } from '../components/PreviewItem';
import { PreviewStrip } from '../components/PreviewStrip';
import { buildStyles } from '../components/styles/Preview.styles';
import { useCurrentItem } from '../hooks/useCurrentItem';
import { usePreviewDismissal } from '../hooks/usePreviewDismissal';
import { useSelectionSending } from '../hooks/useSelectionSending';

export function MediaPreviewScreen() {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { midSentencePeerName } = usePeerName();
  const { mediaSelection } = useAppService();
  const { items, caption } = useStore(mediaSelection.state);
  const { currentItem, setCurrentUri } = useCurrentItem(items);
  const { isSending, startSending, cancelSending } = useSelectionSending();
  const dismissal = usePreviewDismissal(cancelSending);

  function sendSelection() {
    // The progress belongs to the item that is prepared first.
    setCurrentUri(items.find(isSendableItem)?.uri);
    startSending();
  }

  const removeButton = currentItem && (
    <IconButton
      icon="trash-outline"
      label={`Remove ${currentItem.kind}`}
      color="onPrimary"
      disabled={isSending}
      onPress={() => mediaSelection.removeItem(currentItem.uri)}
    />
  );

  return (
    <MediaScreen onClose={dismissal.requestDiscard}>
      <MediaTopBar
        title={`Send to ${midSentencePeerName}`}
        trailing={removeButton}
        onClose={dismissal.requestDiscard}
      />
      <View style={styles.content}>
        {currentItem && <PreviewItem key={currentItem.uri} item={currentItem} />}
        {!currentItem && caption !== '' && (
          <StatusPanel
            icon="images-outline"
            title="Nothing to send yet"
            description="Add a photo or video to go with your caption."
          />
        )}
      </View>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <View aria-hidden={isSending} style={isSending && styles.inert}>
          <PreviewStrip items={items} currentUri={currentItem?.uri} onSelect={setCurrentUri} />
        </View>
        {isSending ? (
          <PreparationBar onCancel={cancelSending} />
        ) : (
          <CaptionBar
            caption={caption}
            isEditable={items.length > 0}
            canSend={items.some(isSendableItem)}
            onChange={(text) => mediaSelection.setCaption(text)}
            onSend={sendSelection}
          />
        )}
      </KeyboardStickyView>
      <ConfirmationDialog
        isVisible={dismissal.isConfirming}
        title="Discard your caption?"
        message="What you chose and wrote here won't be sent."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={dismissal.discardSelection}
        onCancel={dismissal.cancelDiscard}
      />
    </MediaScreen>
  );
}
