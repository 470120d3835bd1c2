import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { styles } from './styles/TopBar.styles';

export interface TopBarProps {
  title?: string;
  onBack?: () => void;
}

interface TopBarAction {
  label: string;
  onPress: () => void;
}

export function TopBar({ title, onBack, action }: TopBarProps & { action?: TopBarAction }) {
  // Both sides have the same width, which centres the title.
  const sideStyle = action ? styles.wideSide : styles.side;

  return (
    <View style={styles.container}>
      <View style={sideStyle}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="headline"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={sideStyle}>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={action.onPress}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.2}>
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}
