import type { ReactNode } from 'react';

import { Card } from '@/shared/components';
import { useIsShortWindow } from '@/shared/hooks';

import { styles } from './styles/FeatureList.styles';

export function FeatureList({ children }: { children: ReactNode }) {
  const isShortWindow = useIsShortWindow();

  return <Card style={isShortWindow ? styles.compactFeatures : styles.features}>{children}</Card>;
}
