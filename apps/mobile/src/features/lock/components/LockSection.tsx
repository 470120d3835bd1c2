import { useNavigation } from '@react-navigation/native';

import type { RootScreenProps } from '@/navigation/routes';
import { ListRow, ListSection } from '@/shared/components';
import { useSettingToggle } from '@/shared/hooks';

import { useLock } from '../hooks/useLock';
import { BiometricRow } from './BiometricRow';

/** The lock rows of Settings. */
export function LockSection() {
  const navigation = useNavigation<RootScreenProps<'Settings'>['navigation']>();
  const { lock, settings, biometricLabel } = useLock();
  const { hasPasscode, locksOnBackground } = settings;
  const backgroundToggle = useSettingToggle(locksOnBackground, (isOn) =>
    lock.setLocksOnBackground(isOn),
  );

  function toggleLockOnBackground(isOn: boolean) {
    if (hasPasscode) backgroundToggle.onToggle(isOn);
    else navigation.navigate('SetPasscode', { enablesLockOnBackground: true });
  }

  return (
    <ListSection title="Lock">
      <ListRow
        icon="keypad"
        label="Passcode"
        value={hasPasscode ? 'On' : 'Off'}
        onPress={() => navigation.navigate(hasPasscode ? 'PasscodeOptions' : 'SetPasscode')}
      />
      {hasPasscode && biometricLabel && <BiometricRow label={biometricLabel} />}
      <ListRow
        icon="lock-closed-outline"
        label="Lock when I switch away"
        isOn={backgroundToggle.isOn}
        onToggle={toggleLockOnBackground}
      />
    </ListSection>
  );
}
