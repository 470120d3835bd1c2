import { render, renderHook, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';

import { PrivateImage } from '../components/PrivateImage';
import { PrivateVideoView } from '../components/PrivateVideoView';
import { useImageCacheCleanup } from '../hooks/useImageCacheCleanup';
import { usePrivateVideoPlayer } from '../hooks/usePrivateVideoPlayer';

describe('images', () => {
  it('are cached in memory only', () => {
    render(<PrivateImage testID="image" uri="file:///photo.jpg" />);

    expect(screen.getByTestId('image')).toHaveProp('cachePolicy', 'memory');
  });

  it('leave the memory cache on unmount', () => {
    const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
    const { unmount } = renderHook(useImageCacheCleanup);

    unmount();

    expect(clearMemoryCache).toHaveBeenCalledTimes(1);
  });
});

describe('videos', () => {
  it('cannot be cast', () => {
    jest.mocked(useVideoPlayer).mockImplementation((_source, setUpPlayer) => {
      const player = { allowsExternalPlayback: true } as VideoPlayer;
      setUpPlayer?.(player);
      return player;
    });

    const { result } = renderHook(() => usePrivateVideoPlayer('file:///video.mp4'));

    expect(result.current.allowsExternalPlayback).toBe(false);
  });

  it.each(['nativeControls', 'allowsPictureInPicture', 'allowsVideoFrameAnalysis'])(
    'are displayed with %s off',
    (propName) => {
      render(<PrivateVideoView player={{} as VideoPlayer} />);

      expect(jest.mocked(VideoView).mock.lastCall?.[0]).toMatchObject({ [propName]: false });
    },
  );
});
