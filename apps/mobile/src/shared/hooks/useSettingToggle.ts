import { useState } from 'react';

import { useToast } from './useToast';

/** Displays the requested value while it is saved, and the stored value again afterwards. */
export function useSettingToggle(
  storedValue: boolean,
  saveValue: (isOn: boolean) => Promise<void>,
) {
  const { showErrorToast } = useToast();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  function onToggle(isOn: boolean) {
    if (pendingValue !== null) return;
    setPendingValue(isOn);
    saveValue(isOn)
      .catch(() => showErrorToast("That setting couldn't be saved. Try again."))
      .finally(() => setPendingValue(null));
  }

  return { isOn: pendingValue ?? storedValue, onToggle };
}
