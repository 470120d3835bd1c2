import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/theme';

import { useStyles } from '../hooks/useStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { buildStyles } from './styles/ListRow.styles';

type ListRowProps = { icon: IconName; label: string; isDestructive?: boolean } & (
  | { value?: string; onPress?: () => void; isOn?: never; onToggle?: never }
  | { isOn: boolean; onToggle: (isOn: boolean) => void; value?: never; onPress?: never }
);

/** A link with `onPress`, a switch with `onToggle`, and otherwise read-only. */
export function ListRow({
  icon,
  label,
  isDestructive = false,
  value,
  onPress,
  isOn,
  onToggle,
}: ListRowProps) {
  const { colors } = useTheme();
  const styles = useStyles(buildStyles);

  const content = (
    <>
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'secondary'} size="small" />
      <View style={styles.text}>
        <AppText
          variant={isDestructive ? 'bodyStrong' : 'body'}
          color={isDestructive ? 'danger' : 'text'}
        >
          {label}
        </AppText>
        {value !== undefined && <AppText color="textMuted">{value}</AppText>}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Pressable
        role="button"
        aria-label={value === undefined ? label : `${label}, ${value}`}
        onPress={onPress}
        style={({ pressed }) => [styles.container, pressed && styles.pressed]}
      >
        {content}
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Pressable>
    );
  }

  if (!onToggle) return <View style={styles.container}>{content}</View>;

  return (
    <View style={styles.container}>
      {content}
      {/* The native switch is lower than a touch target, so the whole row toggles it. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onToggle(!isOn)}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressedOverlay]}
      />
      <Switch
        // The native Switch does not translate `aria-label`.
        accessibilityLabel={label}
        value={isOn}
        onValueChange={onToggle}
        ios_backgroundColor={colors.switchTrack}
        thumbColor={colors.onPrimary}
        trackColor={{ false: colors.switchTrack, true: colors.accentDark }}
      />
    </View>
  );
}
