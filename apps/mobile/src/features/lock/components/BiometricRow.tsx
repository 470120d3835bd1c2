import { upperFirst } from 'es-toolkit';

import { ListRow } from '@/shared/components';
import { useSettingToggle } from '@/shared/hooks';

import { useLock } from '../hooks/useLock';
import type { BiometricLabel } from '../utils/biometricLabels';

export function BiometricRow({ label }: { label: BiometricLabel }) {
  const { lock, settings } = useLock();
  const toggle = useSettingToggle(settings.isBiometricEnabled, (isOn) =>
    lock.setBiometricEnabled(isOn),
  );

  return <ListRow icon={label.icon} label={upperFirst(label.name)} {...toggle} />;
}
