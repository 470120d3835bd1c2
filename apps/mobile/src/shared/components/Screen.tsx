import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gutters, spacing, useTheme } from '@/theme';

import { useStyles } from '../hooks/useStyles';
import { buildStyles } from './styles/Screen.styles';
import { TopBar, type TopBarProps } from './TopBar';

/** Space kept visible below the focused input, for its error message. */
const FOCUSED_INPUT_MARGIN = spacing.xxxl;

interface ScreenProps extends TopBarProps {
  children: ReactNode;
  /** Stays at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  gutter?: keyof typeof gutters;
  /** Centres the content vertically when it is shorter than the screen. */
  isCentered?: boolean;
}

export function Screen({
  children,
  footer,
  title,
  onBack,
  gutter = 'form',
  isCentered = false,
}: ScreenProps) {
  const { colorScheme } = useTheme();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isOverflowing = contentHeight - spacing.lg > viewportHeight;
  const hasTopBar = title !== undefined || onBack !== undefined;
  const gutterStyle = { paddingHorizontal: gutters[gutter] };
  // Without a footer, the content scrolls behind the home bar and ends above it.
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);

  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {hasTopBar && (
        <View style={[styles.header, isScrolled && styles.headerDivider]}>
          <TopBar title={title} onBack={onBack} />
        </View>
      )}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        // Lets a hardware keyboard scroll content that has no controls.
        tabIndex={isOverflowing ? 0 : undefined}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={[
          styles.content,
          gutterStyle,
          { paddingBottom },
          isCentered && styles.centered,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            gutterStyle,
            { marginBottom: insets.bottom },
            isOverflowing && styles.footerDivider,
          ]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
