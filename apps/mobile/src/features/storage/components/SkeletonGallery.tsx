import { range } from 'es-toolkit';
import { View } from 'react-native';

import { SkeletonBar } from '@/features/history';
import { Card } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { sizes } from '@/theme';

import { COLUMN_COUNT } from '../utils/storageItems';
import { buildStyles } from './styles/Gallery.styles';

const ROW_COUNT = 3;

/** Placeholders for the usage card, the tabs and the first month of `StorageList`. */
export function SkeletonGallery() {
  const styles = useStyles(buildStyles);

  return (
    <>
      <View style={styles.header}>
        <Card style={styles.skeletonCard}>
          <SkeletonBar width="36%" height={28} />
          <SkeletonBar width="100%" />
          <SkeletonBar width="72%" />
        </Card>
        <SkeletonBar width="100%" height={sizes.touchTarget} />
      </View>
      <View style={styles.month}>
        <SkeletonBar width={96} height={16} />
      </View>
      {range(ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, { opacity: 1 - rowIndex / ROW_COUNT }]}>
          {range(COLUMN_COUNT).map((columnIndex) => (
            <View key={columnIndex} style={styles.tile}>
              <View style={styles.picture} />
            </View>
          ))}
        </View>
      ))}
    </>
  );
}
