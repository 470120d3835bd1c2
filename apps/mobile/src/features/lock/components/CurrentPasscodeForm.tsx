import type { PasscodeResult } from '@/services';
import { Button, FormHeader, Screen } from '@/shared/components';

import { usePasscodeEntry } from '../hooks/usePasscodeEntry';
import { PasscodeField } from './PasscodeField';

interface CurrentPasscodeFormProps {
  title: string;
  description: string;
  submitLabel: string;
  checkPasscode: (passcode: string) => Promise<PasscodeResult>;
  onAccepted: (passcode: string) => void;
  onBack: () => void;
}

export function CurrentPasscodeForm({
  title,
  description,
  submitLabel,
  checkPasscode,
  onAccepted,
  onBack,
}: CurrentPasscodeFormProps) {
  const entry = usePasscodeEntry(checkPasscode, onAccepted);

  return (
    <Screen
      onBack={onBack}
      footer={
        <Button label={submitLabel} isLoading={entry.isChecking} onPress={entry.submitPasscode} />
      }
    >
      <FormHeader title={title} description={description} />
      <PasscodeField entry={entry} label="Current passcode" autoFocus />
    </Screen>
  );
}
