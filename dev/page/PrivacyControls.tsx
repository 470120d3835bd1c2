import { useStore } from '@nanostores/react';

import type { FakeDevice } from '../adapters';
import { ButtonControl, SwitchControl } from './ControlRows';

export function PrivacyControls({ device }: { device: FakeDevice }) {
  const { biometrics, notifications } = device;
  const enrolledType = useStore(biometrics.enrolledType);
  const promptResult = useStore(biometrics.promptResult);

  return (
    <div className="control-group">
      <SwitchControl
        icon="scan-outline"
        label="Face ID enrolled"
        isOn={enrolledType !== null}
        onChange={(isOn) => void biometrics.changeEnrolment(isOn ? 'faceId' : null)}
      />
      <SwitchControl
        icon="happy-outline"
        label="Face matches"
        isOn={promptResult === 'accepted'}
        onChange={(isOn) => biometrics.promptResult.set(isOn ? 'accepted' : 'cancelled')}
      />
      <ButtonControl
        icon="swap-horizontal-outline"
        label="Rotate push token"
        onPress={() => notifications.rotatePushToken()}
      />
    </div>
  );
}
