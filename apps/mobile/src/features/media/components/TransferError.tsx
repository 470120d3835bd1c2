import { View } from 'react-native';

import type { MediaMessage } from '@/services';
import { AppText } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { formatByteSize } from '@/shared/utils';

import type { TransferStatus } from '../utils/transferStatus';
import { buildStyles } from './styles/TransferError.styles';

interface TransferErrorProps {
  message: MediaMessage;
  status: TransferStatus;
}

/** Renders nothing unless `status` is a download error. */
export function TransferError({ message, status }: TransferErrorProps) {
  const styles = useStyles(buildStyles);
  const error = describeDownloadError(message, status);
  if (!error) return null;

  return (
    <View accessible style={styles.container}>
      <AppText variant="secondaryStrong" color="danger">
        {error.title}
      </AppText>
      <AppText variant="caption">{error.description}</AppText>
    </View>
  );
}

function describeDownloadError({ kind, attachment }: MediaMessage, status: TransferStatus) {
  switch (status) {
    case 'storageFull':
      return {
        title: 'This phone is full',
        description: `Free up ${formatByteSize(attachment.sizeBytes)} to receive it.`,
      };
    case 'downloadFailed':
      return { title: `This ${kind} didn't arrive`, description: 'Ask for it to be sent again.' };
    default:
      return null;
  }
}
