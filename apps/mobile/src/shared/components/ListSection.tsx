import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '../hooks/useStyles';
import { AppText } from './AppText';
import { Card } from './Card';
import { buildStyles } from './styles/ListSection.styles';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function ListSection({ title, footer, children }: ListSectionProps) {
  const styles = useStyles(buildStyles);

  return (
    <View style={styles.container}>
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="textMuted" style={styles.caption}>
          {title}
        </AppText>
      )}
      <Card style={styles.rows}>{children}</Card>
      {footer !== undefined && (
        <AppText variant="secondary" color="textMuted" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}
