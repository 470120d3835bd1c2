import type { ReactElement } from 'react';

import { VisualMediaContent } from '@/features/media';
import { VoiceContent } from '@/features/voice';
import { isMediaMessage } from '@/services';

import { isEmojiOnlyMessage } from '../utils/emojiOnly';
import { EmojiContent } from './EmojiContent';
import { MessageFooter, MessageFooterSpacer, type MessageFooterProps } from './MessageFooter';
import { PlaceholderContent } from './PlaceholderContent';
import { ReplyQuote } from './ReplyQuote';
import { TextContent } from './TextContent';

const PLACEHOLDERS = {
  deleted: { icon: 'ban-outline', text: 'Message deleted' },
  unsupported: {
    icon: 'arrow-up-circle-outline',
    text: 'Update Sotto to see this message.',
  },
} as const;

/** Selects the content for `message.kind`. Each kind decides where the quote and the footer go. */
export function MessageContent({ message, timeLabel }: MessageFooterProps): ReactElement | null {
  const text = message.body ?? '';
  const quote = message.replyToId !== null && <ReplyQuote reply={message} />;
  const footer = <MessageFooter message={message} timeLabel={timeLabel} />;
  const footerSpacer = <MessageFooterSpacer message={message} timeLabel={timeLabel} />;
  const textContent = <TextContent text={text} footer={footer} footerSpacer={footerSpacer} />;

  switch (message.kind) {
    case 'text':
      return isEmojiOnlyMessage(message) ? (
        <EmojiContent text={text} isOutgoing={message.isOutgoing} footer={footer} />
      ) : (
        <>
          {quote}
          {textContent}
        </>
      );
    case 'photo':
    case 'video':
      return isMediaMessage(message) ? (
        <VisualMediaContent
          message={message}
          quote={quote}
          caption={text ? textContent : null}
          overlayFooter={<MessageFooter message={message} timeLabel={timeLabel} isOverMedia />}
          footer={footer}
        />
      ) : null;
    case 'voice':
      return isMediaMessage(message) ? (
        <VoiceContent message={message} quote={quote} footer={footer} />
      ) : null;
    case 'deleted':
    case 'unsupported':
      return (
        <PlaceholderContent
          {...PLACEHOLDERS[message.kind]}
          footer={footer}
          footerSpacer={footerSpacer}
        />
      );
    case 'notice':
      // The list renders a NoticeRow instead of a bubble.
      return null;
  }
}
