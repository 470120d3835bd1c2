import { Button, ListSection, Screen } from '@/shared/components';

import { BiometricRow } from '../components/BiometricRow';
import { IllustratedHeader } from '../components/IllustratedHeader';
import { useLock } from '../hooks/useLock';
import { useSetupCompletion } from '../hooks/useSetupCompletion';
import { BIOMETRIC_LABELS } from '../utils/biometricLabels';

export function BiometricOfferScreen() {
  // Enrolment can be removed while this screen is open.
  const label = useLock().biometricLabel ?? BIOMETRIC_LABELS.other;
  const completeSetup = useSetupCompletion();

  return (
    <Screen isCentered footer={<Button label="Done" onPress={completeSetup} />}>
      <IllustratedHeader
        icon={label.icon}
        title={`Unlock with ${label.name}?`}
        description="Your passcode is set. This is a shortcut."
      />
      <ListSection footer="Remember your passcode all the same. It is the only other way in.">
        <BiometricRow label={label} />
      </ListSection>
    </Screen>
  );
}
