import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Flame, HeadingBlock } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';

import { ActionFailureNotice } from './ActionFailureNotice';
import { styles } from './styles/SheetPrompt.styles';

/** The sheet appears unprompted where the keyboard was, so a tap meant for a key must not erase. */
const INPUT_DELAY_MS = 1200;

interface SheetPromptProps {
  title: string;
  description: string;
  hasActionFailed: boolean;
  /** The buttons. */
  children: ReactNode;
}

export function SheetPrompt({ title, description, hasActionFailed, children }: SheetPromptProps) {
  const [acceptsInput, setAcceptsInput] = useState(false);
  useAnnouncement(title);

  useEffect(() => {
    const timeoutId = setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.container}>
      {/* Takes the initial focus, so that a hardware key cannot press the first button. */}
      <View tabIndex={0} style={styles.summary}>
        {!hasActionFailed && <Flame size={72} />}
        <HeadingBlock size="small" title={title} description={description} />
      </View>
      {hasActionFailed && <ActionFailureNotice />}
      <View style={[styles.buttons, !acceptsInput && styles.inert]}>{children}</View>
    </View>
  );
}
