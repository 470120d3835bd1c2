import './styles/PreviewPage.css';

import { useFonts } from 'expo-font';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { SealLogo } from '@/shared/components';
import { fontAssets } from '@/theme';

import type { DeviceControls } from '../device/DeviceControls';
import { DemoButton } from './DemoButton';
import { FRAME_SIZE } from './PhoneFrame';
import { PreviewPhone } from './PreviewPhone';

/** The space that the header, the control panels and the gaps take from the frames. */
const RESERVED_SIZE = { width: 560, height: 108 };
const MIN_FRAME_SCALE = 0.6;

export function PreviewPage({ relayUrl }: { relayUrl: string }) {
  useFonts(fontAssets);
  const [phoneA, setPhoneA] = useState<DeviceControls>();
  const [phoneB, setPhoneB] = useState<DeviceControls>();
  const { width, height } = useWindowDimensions();
  const widthScale = (width - RESERVED_SIZE.width) / (2 * FRAME_SIZE.width);
  const heightScale = (height - RESERVED_SIZE.height) / FRAME_SIZE.height;
  const scale = Math.max(MIN_FRAME_SCALE, Math.min(1, widthScale, heightScale));

  return (
    <div className="preview-page">
      <header className="preview-header">
        <SealLogo size={40} />
        <div>
          <h1>Sotto preview</h1>
          <p>
            Create a code on one phone, enter it on the other, then type the same shared secret on
            both, such as <b>river stone 42</b>.
          </p>
        </div>
        <span className="preview-relay">Relay {relayUrl}</span>
        {phoneA && phoneB && <DemoButton relayUrl={relayUrl} phoneA={phoneA} phoneB={phoneB} />}
      </header>
      <main className="preview-phones">
        <PreviewPhone
          deviceName="a"
          title="Phone A"
          relayUrl={relayUrl}
          scale={scale}
          controls={phoneA}
          onLoad={setPhoneA}
        />
        <PreviewPhone
          deviceName="b"
          title="Phone B"
          relayUrl={relayUrl}
          scale={scale}
          controls={phoneB}
          onLoad={setPhoneB}
        />
      </main>
    </div>
  );
}
