import type { ReactElement } from 'react';

import { MessageFooter, MessageFooterSpacer, type MessageFooterProps } from './MessageFooter';
import { TextContent } from './TextContent';
import { UnsupportedContent } from './UnsupportedContent';

/** Selects the content for `message.kind`. Each kind decides where the footer goes. */
export function MessageContent({ message, timeLabel }: MessageFooterProps): ReactElement | null {
  const footer = <MessageFooter message={message} timeLabel={timeLabel} />;

  switch (message.kind) {
    case 'text':
      return (
        <TextContent
          text={message.body ?? ''}
          footer={footer}
          footerSpacer={<MessageFooterSpacer message={message} timeLabel={timeLabel} />}
        />
      );
    case 'unsupported':
      return <UnsupportedContent footer={footer} />;
    case 'notice':
      // The list renders a NoticeRow instead of a bubble.
      return null;
  }
}
