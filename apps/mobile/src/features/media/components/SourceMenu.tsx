import { Pressable, View } from 'react-native';

import type { MediaSource } from '@/services';
import { AppText, FeatureRow } from '@/shared/components';

import { styles } from './styles/SourceMenu.styles';

const OPTIONS = [
  {
    source: 'library',
    icon: 'images-outline',
    tone: 'primary',
    title: 'Photo library',
    description: 'Choose photos and videos',
  },
  {
    source: 'cameraPhoto',
    icon: 'camera-outline',
    title: 'Take photo',
    description: 'Not saved to your photos',
  },
  {
    source: 'cameraVideo',
    icon: 'videocam-outline',
    title: 'Record video',
    description: 'Up to 3 minutes',
  },
] as const;

export function SourceMenu({ onSelect }: { onSelect: (source: MediaSource) => void }) {
  return (
    <View>
      <AppText role="heading" variant="subtitle" style={styles.title}>
        Send a photo or video
      </AppText>
      {OPTIONS.map(({ source, ...rowProps }) => (
        <Pressable
          key={source}
          role="button"
          aria-label={rowProps.title}
          accessibilityHint={rowProps.description}
          onPress={() => onSelect(source)}
          style={({ pressed }) => [styles.option, pressed && styles.pressed]}
        >
          <FeatureRow {...rowProps} />
        </Pressable>
      ))}
    </View>
  );
}
