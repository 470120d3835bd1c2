import { compact } from 'es-toolkit';
import { Pressable, View } from 'react-native';

import { describeAttachment } from '@/features/history';
import { Thumbnail } from '@/features/media';
import type { MediaMessage } from '@/services';
import { AppText, Icon } from '@/shared/components';
import { useDayLabel, useStyles } from '@/shared/hooks';
import { formatMilliseconds } from '@/shared/utils';

import { useItemPressProps } from '../hooks/useItemPressProps';
import type { ItemSelection } from '../hooks/useItemSelection';
import { SelectionMark } from './SelectionMark';
import { buildStyles } from './styles/Gallery.styles';

interface GalleryTileProps {
  message: MediaMessage;
  selection: ItemSelection;
}

export function GalleryTile({ message, selection }: GalleryTileProps) {
  const styles = useStyles(buildStyles);
  const pressProps = useItemPressProps(message, selection);
  const dayLabel = useDayLabel(message.createdAt);
  const isSelected = selection.isSelected(message);
  const { durationMs } = message.attachment;

  return (
    <Pressable
      {...pressProps}
      testID="gallery-tile"
      aria-label={compact([describeAttachment(message), message.body, dayLabel]).join(', ')}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <View style={[styles.picture, isSelected && styles.selectedPicture]}>
        <Thumbnail message={message} />
        {durationMs !== undefined && (
          <View style={styles.duration}>
            <Icon name="videocam" size={12} color="onPrimary" />
            <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={1.3}>
              {formatMilliseconds(durationMs)}
            </AppText>
          </View>
        )}
      </View>
      {selection.isActive && <SelectionMark isSelected={isSelected} isOverMedia />}
    </Pressable>
  );
}
