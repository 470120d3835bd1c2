import type { MediaMessage } from '@/services';

import { useThumbnailUri } from '../hooks/useThumbnailUri';
import { PrivateImage } from './PrivateImage';

const PLACEHOLDER_BLUR_RADIUS = 4;

interface ThumbnailProps {
  message: MediaMessage;
  transferredBytes?: number;
}

/** The blurred placeholder from the message itself, then the thumbnail on top of it. */
export function Thumbnail({ message, transferredBytes = 0 }: ThumbnailProps) {
  const uri = useThumbnailUri(message, transferredBytes);
  const placeholder = message.attachment.preview?.placeholder;

  return (
    <>
      {placeholder ? (
        <PrivateImage
          uri={`data:image/jpeg;base64,${placeholder}`}
          blurRadius={PLACEHOLDER_BLUR_RADIUS}
        />
      ) : null}
      {uri !== undefined && <PrivateImage testID="thumbnail" uri={uri} />}
    </>
  );
}
