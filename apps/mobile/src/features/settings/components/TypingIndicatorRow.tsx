import { useStore } from '@nanostores/react';

import { ListRow } from '@/shared/components';
import { useConversation, useSettingToggle } from '@/shared/hooks';

export function TypingIndicatorRow() {
  const { settings } = useConversation();
  const isEnabled = useStore(settings.isTypingIndicatorEnabled);
  const toggleProps = useSettingToggle(isEnabled, (isOn) =>
    settings.setTypingIndicatorEnabled(isOn),
  );

  return <ListRow icon="chatbubble-ellipses-outline" label="Typing indicator" {...toggleProps} />;
}
