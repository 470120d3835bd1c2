import { Keyboard, Pressable } from 'react-native';

import type { SelectedItem } from '@/services';
import { StatusPanel } from '@/shared/components';
import { useAppService, useStyles } from '@/shared/hooks';

import { usePrivateVideoPlayer } from '../hooks/usePrivateVideoPlayer';
import { describeMediaError } from '../utils/describeMediaError';
import { PrivateImage } from './PrivateImage';
import { PrivateVideoView } from './PrivateVideoView';
import { buildStyles } from './styles/Preview.styles';
import { VideoControls } from './VideoControls';

/** Another item needs another `key`. */
export function PreviewItem({ item }: { item: SelectedItem }) {
  const styles = useStyles(buildStyles);
  const { mediaSelection } = useAppService();
  const isVideo = item.kind === 'video';
  const player = usePrivateVideoPlayer(isVideo && !item.error ? item.uri : null);

  if (item.error) return <StatusPanel {...describeMediaError(item.kind, item.error)} />;

  return (
    <>
      <Pressable
        role="img"
        aria-label={`Chosen ${item.kind}`}
        onPress={() => Keyboard.dismiss()}
        style={styles.content}
      >
        {isVideo ? (
          <PrivateVideoView player={player} />
        ) : (
          <PrivateImage
            uri={item.uri}
            contentFit="contain"
            onError={() => mediaSelection.setItemError(item.uri, { cause: 'unreadable' })}
          />
        )}
      </Pressable>
      {isVideo && <VideoControls player={player} durationMs={item.durationMs} />}
    </>
  );
}
