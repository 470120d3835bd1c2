import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Flame, Halo, HeadingBlock, Screen } from '@/shared/components';
import { useAnnouncement, useIsShortWindow } from '@/shared/hooks';

import { ActionFailureNotice } from './ActionFailureNotice';
import { styles } from './styles/UnpairLayout.styles';

/** In a window shorter than this, the rows need the halo's space. */
const MIN_HALO_WINDOW_HEIGHT = 640;

interface UnpairLayoutProps {
  title: string;
  description: string;
  Illustration?: ComponentType<{ size: number }>;
  hasActionFailed?: boolean;
  footer: ReactNode;
  /** Rows below the description. Without them, the content is centred. */
  children?: ReactNode;
}

export function UnpairLayout({
  title,
  description,
  Illustration = Flame,
  hasActionFailed = false,
  footer,
  children,
}: UnpairLayoutProps) {
  const navigation = useNavigation();
  const isShort = useIsShortWindow();
  const hasRows = children !== undefined;
  const { height, fontScale } = useWindowDimensions();
  const hasHalo = height / fontScale >= MIN_HALO_WINDOW_HEIGHT || !hasRows;
  const haloSize = (isShort || hasActionFailed) && hasRows ? 112 : 180;
  useAnnouncement(title);

  return (
    <Screen
      isCentered={!hasRows}
      onBack={() => navigation.goBack()}
      footer={
        <>
          {hasActionFailed && <ActionFailureNotice />}
          {footer}
        </>
      }
    >
      {hasHalo && (
        <View style={styles.illustration}>
          <Halo size={haloSize}>
            <Illustration size={haloSize / 2} />
          </Halo>
        </View>
      )}
      {!hasHalo && !hasActionFailed && (
        <View style={styles.compactIllustration}>
          <Illustration size={52} />
        </View>
      )}
      <HeadingBlock title={title} description={description} />
      <View style={[styles.rows, isShort && styles.compactRows]}>{children}</View>
    </Screen>
  );
}
