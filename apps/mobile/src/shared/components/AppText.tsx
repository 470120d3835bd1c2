import { Text, type TextProps, type TextStyle } from 'react-native';

import { typography, useTheme, type ColorToken, type TextVariant } from '@/theme';

/** The system text size scales every variant up to this size, at which a word still fits a line. */
const MAX_FONT_SIZE = 44;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const variantStyle = typography[variant];

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE / variantStyle.fontSize}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
