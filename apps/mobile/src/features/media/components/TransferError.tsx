import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MediaMessage } from '@/services';
import { AppText } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { formatByteSize } from '@/shared/utils';

import { buildStyles } from './styles/TransferError.styles';

type ErrorStatus = 'storageFull' | 'downloadFailed';

interface TransferErrorProps {
  message: MediaMessage;
  status: ErrorStatus;
  footer: ReactNode;
}

export function TransferError({ message, status, footer }: TransferErrorProps) {
  const styles = useStyles(buildStyles);
  const { title, description } = describeDownloadError(message, status);

  return (
    <View style={styles.container}>
      <View accessible style={styles.text}>
        <AppText variant="secondaryStrong" color="danger">
          {title}
        </AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
      {footer}
    </View>
  );
}

function describeDownloadError({ kind, attachment }: MediaMessage, status: ErrorStatus) {
  switch (status) {
    case 'storageFull':
      return {
        title: 'This phone is full',
        description: `Free up ${formatByteSize(attachment.sizeBytes)} first.`,
      };
    case 'downloadFailed':
      return { title: `This ${kind} didn't arrive`, description: 'Ask for it to be sent again.' };
  }
}
