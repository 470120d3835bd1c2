import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '@/shared/hooks';

import { styles } from './styles/FeatureList.styles';

export function FeatureList({ children }: { children: ReactNode }) {
  const isShortWindow = useIsShortWindow();

  return <View style={isShortWindow ? styles.compactFeatures : styles.features}>{children}</View>;
}
