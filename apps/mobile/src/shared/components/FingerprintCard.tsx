import { formatFingerprint } from '../utils/formatFingerprint';
import { AppText } from './AppText';
import { Card } from './Card';
import { styles } from './styles/FingerprintCard.styles';

export function FingerprintCard({ fingerprint }: { fingerprint: string }) {
  // Spaces make a screen reader spell the characters instead of pronouncing them as words.
  const spokenFingerprint = [...fingerprint].join(' ');

  return (
    <Card style={styles.container}>
      <AppText variant="overline" color="textMuted" align="center">
        Safety fingerprint
      </AppText>
      <AppText
        testID="fingerprint"
        aria-label={spokenFingerprint}
        variant="title"
        align="center"
        style={styles.fingerprint}
      >
        {formatFingerprint(fingerprint)}
      </AppText>
      <AppText variant="secondary" color="textMuted" align="center">
        It reads the same on both phones.
      </AppText>
    </Card>
  );
}
