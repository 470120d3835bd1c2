import { useStore } from '@nanostores/react';

import { useConversation, usePeerName } from '@/shared/hooks';

import { ChoiceRow } from './ChoiceRow';

const OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'hour', label: '1 hour' },
  { value: 'day', label: '1 day' },
  { value: 'week', label: '1 week' },
] as const;

export function DisappearingRow() {
  const { disappearing } = useConversation();
  const setting = useStore(disappearing.setting);
  const { peerName } = usePeerName();

  return (
    <ChoiceRow
      icon="timer-outline"
      label="Disappearing messages"
      description={`After this time, new messages are erased from both phones, even starred ones. Earlier ones stay. ${peerName} is told, and can change it too.`}
      footnote="The sender's timer starts on delivery, and the recipient's when they see the message."
      options={OPTIONS}
      selectedValue={setting}
      onChange={(value) => disappearing.changeSetting(value)}
    />
  );
}
