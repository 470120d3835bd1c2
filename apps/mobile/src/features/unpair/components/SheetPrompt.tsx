import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Flame } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';

import { ActionFailureNotice } from './ActionFailureNotice';
import { styles } from './styles/SheetPrompt.styles';

interface SheetPromptProps {
  title: string;
  description: string;
  hasActionFailed: boolean;
  /** The buttons. */
  children: ReactNode;
}

export function SheetPrompt({ title, description, hasActionFailed, children }: SheetPromptProps) {
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <Flame size={72} />
        <AppText role="heading" variant="subtitle" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {description}
        </AppText>
      </View>
      {hasActionFailed && <ActionFailureNotice />}
      {children}
    </View>
  );
}
