import { useNavigation } from '@react-navigation/native';
import { compact, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import type { MediaMessage } from '@/services';
import { AppText, Icon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { formatByteProgress, formatByteSize, formatMilliseconds } from '@/shared/utils';

import { useTransfer, type Transfer } from '../hooks/useTransfer';
import { computeBubbleSize, getAspectRatio } from '../utils/mediaSize';
import { hasCompleteFile } from '../utils/transferStatus';
import { buildStyles, FRAME_PADDING } from './styles/VisualMediaContent.styles';
import { Thumbnail } from './Thumbnail';
import { TransferButton } from './TransferButton';
import { TransferError } from './TransferError';

interface VisualMediaContentProps {
  /** A message of kind `photo` or `video`. */
  message: MediaMessage;
  /** Drawn below the picture, with its own footer. */
  caption: ReactNode;
  /** Drawn over the picture when `caption` is null. */
  overlayFooter: ReactNode;
  /** Replaces `overlayFooter` beside a download error, which leaves the picture too low for it. */
  footer: ReactNode;
  /** Drawn above the picture, at its width. */
  quote?: ReactNode;
}

export function VisualMediaContent({
  message,
  caption,
  overlayFooter,
  footer,
  quote,
}: VisualMediaContentProps) {
  const styles = useStyles(buildStyles);
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>();
  const size = computeBubbleSize(getAspectRatio(message), useWindowDimensions().width);
  const transfer = useTransfer(message);
  const isVideo = message.kind === 'video';
  const { status } = transfer;
  const hasError = status === 'storageFull' || status === 'downloadFailed';
  const badgeText = buildBadgeText(message, transfer);

  function openViewer() {
    Keyboard.dismiss();
    navigation.navigate('MediaViewer', { messageId: message.id, shouldAutoplay: true });
  }

  return (
    <View style={{ width: size.width + 2 * FRAME_PADDING }}>
      {quote}
      <View style={[styles.frame, { minHeight: size.height }]}>
        <View style={styles.picture}>
          <Pressable
            role="button"
            aria-label={compact([upperFirst(message.kind), badgeText]).join(', ')}
            disabled={!hasCompleteFile(message)}
            onPress={openViewer}
            style={({ pressed }) => [styles.openButton, pressed && styles.pressed]}
          >
            <Thumbnail message={message} transferredBytes={transfer.transferredBytes} />
            {badgeText !== '' && (
              <View style={[styles.badge, styles.topBadge]}>
                {isVideo && <Icon name="videocam" size={14} color="onPrimary" />}
                <AppText
                  variant="caption"
                  color="onPrimary"
                  maxFontSizeMultiplier={1.3}
                  style={styles.badgeText}
                >
                  {badgeText}
                </AppText>
              </View>
            )}
            {isVideo && status === 'idle' && (
              <View style={[styles.circle, styles.playCircle]}>
                <Icon name="play" size={24} color="onPrimary" />
              </View>
            )}
          </Pressable>
          <TransferButton transfer={transfer} sizeBytes={message.attachment.sizeBytes} />
          {status === 'downloadFailed' && (
            <View style={styles.circle}>
              <Icon name="cloud-offline-outline" size={24} color="onPrimary" />
            </View>
          )}
          {caption === null && !hasError && (
            <View style={[styles.badge, styles.footerBadge]}>{overlayFooter}</View>
          )}
        </View>
        {hasError && (
          <TransferError message={message} status={status} footer={caption === null && footer} />
        )}
      </View>
      {caption}
    </View>
  );
}

/** For example "0:38 · 11 of 18 MB". Empty for a complete photo. */
function buildBadgeText({ attachment }: MediaMessage, { status, transferredBytes }: Transfer) {
  const { durationMs, sizeBytes } = attachment;
  const isTransferring = status === 'uploading' || status === 'downloading';
  return compact([
    durationMs !== undefined && formatMilliseconds(durationMs),
    isTransferring && formatByteProgress(transferredBytes, sizeBytes),
    status === 'paused' && formatByteSize(sizeBytes),
  ]).join(' · ');
}
