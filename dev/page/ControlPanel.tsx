import './styles/ControlPanel.css';

import { useStore } from '@nanostores/react';

import type { DeviceControls } from '../device/DeviceControls';
import { ButtonControl, SwitchControl } from './ControlRows';
import { MediaControls } from './MediaControls';
import { PermissionControls } from './PermissionControls';
import { PrivacyControls } from './PrivacyControls';

export function ControlPanel({ controls }: { controls: DeviceControls }) {
  const { device } = controls;
  const isConnected = useStore(device.isConnected);
  const visibility = useStore(device.visibility);
  const isDiskFull = useStore(device.faults.isDiskFull);
  const isSecureStorageUnreadable = useStore(device.faults.isSecureStorageUnreadable);

  function confirmReset() {
    if (confirm('Erase this phone’s keys and messages?')) void controls.resetStorage();
  }

  return (
    <>
      <div className="control-group">
        <SwitchControl
          icon="airplane-outline"
          label="Airplane mode"
          isOn={!isConnected}
          onChange={(isOn) => device.isConnected.set(!isOn)}
        />
        <SwitchControl
          icon="apps-outline"
          label="Background"
          isOn={visibility === 'background'}
          onChange={(isOn) => device.visibility.set(isOn ? 'background' : 'active')}
        />
        <ButtonControl
          icon="refresh-outline"
          label="Relaunch"
          onPress={() => controls.launchApp()}
        />
        <ButtonControl icon="trash-outline" label="Reset" onPress={confirmReset} />
      </div>
      <h3 className="control-heading">Media</h3>
      <MediaControls device={device} />
      <h3 className="control-heading">Permissions</h3>
      <PermissionControls device={device} />
      <h3 className="control-heading">System settings</h3>
      <PrivacyControls device={device} />
      <h3 className="control-heading">Faults</h3>
      <div className="control-group">
        <SwitchControl
          icon="server-outline"
          label="Disk full"
          isOn={isDiskFull}
          onChange={(isOn) => device.faults.isDiskFull.set(isOn)}
        />
        <SwitchControl
          icon="key-outline"
          label="Keys unreadable"
          isOn={isSecureStorageUnreadable}
          onChange={(isOn) => device.faults.isSecureStorageUnreadable.set(isOn)}
        />
      </div>
    </>
  );
}
