import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

// `placeholder` is left out: on iOS, expo-image caches it on disk whatever `cachePolicy` says.
interface PrivateImageProps extends Pick<
  ImageProps,
  'contentFit' | 'blurRadius' | 'allowDownscaling' | 'onError' | 'testID'
> {
  uri: string;
}

/** Fills its parent, and never writes to the disk cache. */
export function PrivateImage({ uri, ...imageProps }: PrivateImageProps) {
  return (
    <Image
      {...imageProps}
      // The enclosing control carries the label.
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      enableLiveTextInteraction={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
