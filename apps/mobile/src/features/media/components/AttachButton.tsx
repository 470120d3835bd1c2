import { useState } from 'react';

import type { MediaSource } from '@/services';
import { Sheet } from '@/shared/components';

import { useMediaPicker } from '../hooks/useMediaPicker';
import { PickerButton } from './PickerButton';
import { SourceMenu } from './SourceMenu';

export function AttachButton({ label = 'Attach' }: { label?: string }) {
  const picker = useMediaPicker();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectSource(source: MediaSource) {
    // The sheet still takes taps while it slides away.
    if (picker.isPicking) return;
    setIsSheetVisible(false);
    picker.pickMedia(source);
  }

  return (
    <>
      <PickerButton
        picker={picker}
        icon="add"
        label={label}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        label="Send a photo or video"
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <SourceMenu onSelect={selectSource} />
      </Sheet>
    </>
  );
}
