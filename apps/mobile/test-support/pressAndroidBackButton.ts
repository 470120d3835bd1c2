import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

/** As on Android, the topmost visible Modal receives the press instead of BackHandler. */
export function pressAndroidBackButton(): void {
  const topModal = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast((modal) => modal.props.visible !== false);

  if (topModal) fireEvent(topModal, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
