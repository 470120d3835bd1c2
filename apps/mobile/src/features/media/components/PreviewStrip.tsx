import { upperFirst } from 'es-toolkit';
import { Pressable, ScrollView, View } from 'react-native';

import type { SelectedItem } from '@/services';
import { AppText, Icon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { formatMilliseconds } from '@/shared/utils';

import { AttachButton } from './AttachButton';
import { PrivateImage } from './PrivateImage';
import { buildStyles } from './styles/PreviewStrip.styles';

interface PreviewStripProps {
  items: SelectedItem[];
  currentUri: string | undefined;
  onSelect: (uri: string) => void;
}

export function PreviewStrip({ items, currentUri, onSelect }: PreviewStripProps) {
  const styles = useStyles(buildStyles);

  return (
    <View style={styles.strip}>
      {items.length > 0 && (
        <ScrollView
          role="tablist"
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          contentContainerStyle={styles.listContent}
        >
          {items.map((item, index) => (
            <Pressable
              key={item.uri}
              role="tab"
              aria-label={`${upperFirst(item.kind)} ${index + 1} of ${items.length}${item.error ? ", can't be sent" : ''}`}
              aria-selected={item.uri === currentUri}
              onPress={() => onSelect(item.uri)}
              style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
            >
              <TileContent item={item} />
              {item.uri === currentUri && <View style={styles.selectionBorder} />}
            </Pressable>
          ))}
        </ScrollView>
      )}
      <View style={styles.tile}>
        <AttachButton label="Add more" />
      </View>
    </View>
  );
}

function TileContent({ item }: { item: SelectedItem }) {
  const styles = useStyles(buildStyles);
  if (item.error) return <Icon name="alert-circle" color="danger" />;
  if (item.kind === 'photo') return <PrivateImage uri={item.uri} />;

  return (
    <>
      {item.posterUri !== undefined && <PrivateImage uri={item.posterUri} />}
      <View style={styles.duration}>
        <Icon name="videocam" size={11} color="onPrimary" />
        <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {formatMilliseconds(item.durationMs ?? 0)}
        </AppText>
      </View>
    </>
  );
}
