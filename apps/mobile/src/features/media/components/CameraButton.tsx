import { useMediaPicker } from '../hooks/useMediaPicker';
import { PickerButton } from './PickerButton';

export function CameraButton() {
  const picker = useMediaPicker();

  return (
    <PickerButton
      picker={picker}
      icon="camera-outline"
      label="Camera"
      onPress={() => picker.pickMedia('cameraPhoto')}
    />
  );
}
