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
        description="Your passcode is set. Turn this on to open Sotto without typing it."
      />
      <ListSection footer="Don't forget your passcode. It's the only other way in.">
        <BiometricRow label={label} />
      </ListSection>
    </Screen>
  );
}
