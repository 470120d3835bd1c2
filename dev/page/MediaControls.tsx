import { useStore } from '@nanostores/react';

import type { FakeDevice } from '../adapters';
import { ButtonControl, SwitchControl } from './ControlRows';

export function MediaControls({ device }: { device: FakeDevice }) {
  const { mediaPicker, audioRecorder } = device;
  const librarySource = useStore(mediaPicker.librarySource);
  const movesAppToBackground = useStore(mediaPicker.movesAppToBackground);

  return (
    <div className="control-group">
      <SwitchControl
        icon="images-outline"
        label="Sample library"
        isOn={librarySource === 'samples'}
        onChange={(isOn) => mediaPicker.librarySource.set(isOn ? 'samples' : 'fileChooser')}
      />
      <SwitchControl
        icon="logo-android"
        label="Picker leaves app"
        isOn={movesAppToBackground}
        onChange={(isOn) => mediaPicker.movesAppToBackground.set(isOn)}
      />
      <ButtonControl
        icon="call-outline"
        label="Incoming call"
        onPress={() => audioRecorder.interruptRecording()}
      />
    </div>
  );
}
