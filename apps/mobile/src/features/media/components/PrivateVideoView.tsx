import { VideoView, type VideoPlayer } from 'expo-video';

import { styles } from './styles/PrivateVideoView.styles';

const FULLSCREEN_OPTIONS = { enable: false };

/** Fills its parent. Every system feature that could take a frame out of the app is off. */
export function PrivateVideoView({ player }: { player: VideoPlayer }) {
  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      fullscreenOptions={FULLSCREEN_OPTIONS}
      allowsPictureInPicture={false}
      startsPictureInPictureAutomatically={false}
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView does not follow a parent's opacity.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}
