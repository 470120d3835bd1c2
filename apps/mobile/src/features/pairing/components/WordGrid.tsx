import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { styles } from './styles/WordGrid.styles';

export function WordGrid({ children }: { children: ReactElement[] }) {
  const { columnCount } = useLayoutSize();

  return (
    <View style={styles.container}>
      {chunk(children, columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((cell) => (
            <View key={cell.key} style={styles.cell}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
