import { radii, sizes, spacing, typography, type Theme } from '@/theme';

export const buildPickerTheme = ({ colors }: Theme) => ({
  // The library draws two layers of this colour, so `scrim` would be too dark.
  backdrop: colors.shadow,
  container: colors.surface,
  header: colors.textMuted,
  skinTonesContainer: colors.outline,
  category: {
    icon: colors.textMuted,
    iconActive: colors.primary,
    container: colors.surface,
    containerActive: colors.primaryContainer,
  },
  search: {
    background: colors.surfaceVariant,
    text: colors.text,
    placeholder: colors.textMuted,
    icon: colors.textMuted,
  },
});

export const buildPickerStyles = (bottomInset: number) => ({
  container: {
    paddingBottom: bottomInset,
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: typography.overline,
  // By default, the category row is clipped at both ends on a narrow screen and cannot scroll.
  category: {
    container: { alignSelf: 'center', alignItems: 'stretch', maxWidth: '100%' } as const,
  },
  searchBar: {
    container: { marginRight: 0 },
    text: { ...typography.body, minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  },
});
