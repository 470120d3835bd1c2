import { range } from 'es-toolkit';
import { View } from 'react-native';

import { FormHeader } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/StepHeader.styles';

const STEP_COUNT = 3;

interface StepHeaderProps {
  step: 1 | 2 | 3;
  title: string;
  description: string;
}

export function StepHeader({ step, title, description }: StepHeaderProps) {
  const styles = useStyles(buildStyles);

  return (
    <View>
      <View accessible role="img" aria-label={`Step ${step} of ${STEP_COUNT}`} style={styles.steps}>
        {range(STEP_COUNT).map((index) => (
          <View key={index} style={[styles.step, index < step && styles.activeStep]} />
        ))}
      </View>
      <FormHeader title={title} description={description} />
    </View>
  );
}
