import type { VideoPlayer } from 'expo-video';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { MediaMessage } from '@/services';
import { StatusPanel } from '@/shared/components';

import { useDecryptedFile } from '../hooks/useDecryptedFile';
import { fitSize, getAspectRatio } from '../utils/mediaSize';
import { PrivateImage } from './PrivateImage';
import { PrivateVideoView } from './PrivateVideoView';
import { Thumbnail } from './Thumbnail';

interface ViewerPageProps {
  message: MediaMessage;
  /** Set only for the current video, once it is decrypted. A photo page decrypts its own file. */
  player: VideoPlayer | null;
  hasVideoFailed: boolean;
}

export function ViewerPage({ message, player, hasVideoFailed }: ViewerPageProps) {
  const { width, height } = useWindowDimensions();
  const photo = useDecryptedFile(message.kind === 'photo' ? message : null);
  const [hasDecodeFailed, setHasDecodeFailed] = useState(false);

  if (photo.hasFailed || hasDecodeFailed || hasVideoFailed) {
    return (
      <View style={{ width, height }}>
        <StatusPanel
          title={`This ${message.kind} won't open`}
          description="Check that this phone has free space. If it has, the file is damaged."
        />
      </View>
    );
  }

  return (
    <View style={fitSize(getAspectRatio(message), { width, height })}>
      <Thumbnail message={message} />
      {photo.uri !== null && (
        <PrivateImage
          testID="full-photo"
          uri={photo.uri}
          allowDownscaling={false}
          onError={() => setHasDecodeFailed(true)}
        />
      )}
      {player && <PrivateVideoView player={player} />}
    </View>
  );
}
