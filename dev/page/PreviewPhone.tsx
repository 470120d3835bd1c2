import type { DeviceControls } from '../device/DeviceControls';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import { SystemOverlay } from './SystemOverlay';
import { usePushPolling } from './usePushPolling';

interface PreviewPhoneProps {
  deviceName: string;
  title: string;
  relayUrl: string;
  scale: number;
  /** Undefined until the frame has loaded. */
  controls: DeviceControls | undefined;
  onLoad: (controls: DeviceControls | undefined) => void;
}

export function PreviewPhone({
  deviceName,
  title,
  relayUrl,
  scale,
  controls,
  onLoad,
}: PreviewPhoneProps) {
  usePushPolling(controls);
  const query = new URLSearchParams({ device: deviceName, relay: relayUrl });

  return (
    <section className="preview-phone" aria-label={title}>
      <div className="preview-sidebar">
        <h2>{title}</h2>
        {controls && <ControlPanel controls={controls} />}
      </div>
      <PhoneFrame scale={scale}>
        <iframe
          title={title}
          src={`/?${query.toString()}`}
          onLoad={(event) => onLoad(event.currentTarget.contentWindow?.deviceControls)}
        />
        {controls && <SystemOverlay device={controls.device} />}
      </PhoneFrame>
    </section>
  );
}
