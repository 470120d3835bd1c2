import type { ReactElement } from 'react';

import { VisualMediaContent } from '@/features/media';
import { VoiceContent } from '@/features/voice';
import { isMediaMessage } from '@/services';

import { MessageFooter, MessageFooterSpacer, type MessageFooterProps } from './MessageFooter';
import { TextContent } from './TextContent';
import { UnsupportedContent } from './UnsupportedContent';

/** Selects the content for `message.kind`. Each kind decides where the footer goes. */
export function MessageContent({ message, timeLabel }: MessageFooterProps): ReactElement | null {
  const footer = <MessageFooter message={message} timeLabel={timeLabel} />;
  const textContent = (
    <TextContent
      text={message.body ?? ''}
      footer={footer}
      footerSpacer={<MessageFooterSpacer message={message} timeLabel={timeLabel} />}
    />
  );

  switch (message.kind) {
    case 'text':
      return textContent;
    case 'photo':
    case 'video':
      return isMediaMessage(message) ? (
        <VisualMediaContent
          message={message}
          caption={message.body ? textContent : null}
          overlayFooter={<MessageFooter message={message} timeLabel={timeLabel} isOverMedia />}
        />
      ) : null;
    case 'voice':
      return isMediaMessage(message) ? <VoiceContent message={message} footer={footer} /> : null;
    case 'unsupported':
      return <UnsupportedContent footer={footer} />;
    case 'notice':
      // The list renders a NoticeRow instead of a bubble.
      return null;
  }
}
