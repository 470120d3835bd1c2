import { format } from 'date-fns';
import { View } from 'react-native';

import { AppText, Card, SealLogo } from '@/shared/components';

import { styles } from './styles/PairingSummaryCard.styles';

export function PairingSummaryCard({ sealedAt }: { sealedAt: number }) {
  return (
    <Card style={styles.container}>
      <SealLogo size={54} />
      <View style={styles.text}>
        <AppText variant="headline">You and your person</AppText>
        <AppText variant="secondary" color="textMuted">
          Sealed on {format(sealedAt, 'd MMMM yyyy')}
        </AppText>
      </View>
    </Card>
  );
}
