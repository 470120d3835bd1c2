import { range } from 'es-toolkit';
import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { buildStyles } from './styles/StepHeader.styles';

const STEP_COUNT = 3;

interface StepHeaderProps {
  step: 1 | 2 | 3;
  title: string;
  description: string;
}

export function StepHeader({ step, title, description }: StepHeaderProps) {
  const styles = useStyles(buildStyles);
  const { isShort } = useLayoutSize();

  return (
    <View style={[styles.container, isShort && styles.compactContainer]}>
      <View accessible role="img" aria-label={`Step ${step} of ${STEP_COUNT}`} style={styles.steps}>
        {range(STEP_COUNT).map((index) => (
          <View key={index} style={[styles.step, index < step && styles.activeStep]} />
        ))}
      </View>
      <AppText role="heading" variant={isShort ? 'subtitle' : 'title'}>
        {title}
      </AppText>
      <AppText variant={isShort ? 'secondary' : 'body'} color="textMuted">
        {description}
      </AppText>
    </View>
  );
}
