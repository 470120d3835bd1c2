import { useStore } from '@nanostores/react';

import { useAppService } from '@/shared/hooks';

import { ChoiceRow } from './ChoiceRow';

const OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceRow() {
  const { appearance } = useAppService();
  const setting = useStore(appearance.setting);

  return (
    <ChoiceRow
      icon="contrast"
      label="Appearance"
      description="System matches your phone's own setting."
      options={OPTIONS}
      selectedValue={setting}
      onChange={(value) => appearance.changeSetting(value)}
    />
  );
}
