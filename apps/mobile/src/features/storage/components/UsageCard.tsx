import { View } from 'react-native';

import type { MediaMessage } from '@/services';
import { AppText, Card } from '@/shared/components';
import { formatByteSize } from '@/shared/utils';
import { useTheme } from '@/theme';

import { formatItemCount, sumSizeBytes } from '../utils/storageSummary';
import { styles } from './styles/UsageCard.styles';

const CATEGORIES = [
  { kind: 'photo', label: 'Photos', color: 'accent' },
  { kind: 'video', label: 'Videos', color: 'secondary' },
  { kind: 'voice', label: 'Voice notes', color: 'accentLightest' },
] as const;

export function UsageCard({ messages }: { messages: MediaMessage[] }) {
  const { colors } = useTheme();
  const categories = CATEGORIES.map(({ kind, label, color }) => ({
    label,
    backgroundColor: colors[color],
    sizeBytes: sumSizeBytes(messages.filter((message) => message.kind === kind)),
  }));
  const usedCategories = categories.filter(({ sizeBytes }) => sizeBytes > 0);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.total}>
        <AppText testID="space-used" variant="title">
          {formatByteSize(sumSizeBytes(messages))}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {formatItemCount(messages.length)} on this phone
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {usedCategories.map(({ label, backgroundColor, sizeBytes }) => (
          <View key={label} style={[styles.segment, { flexGrow: sizeBytes, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {categories.map(({ label, backgroundColor, sizeBytes }) => (
          <View key={label} accessible style={styles.legendItem}>
            <View style={styles.legendLabel}>
              <View style={[styles.swatch, { backgroundColor }]} />
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
            </View>
            <AppText variant="secondaryStrong">{formatByteSize(sizeBytes)}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
