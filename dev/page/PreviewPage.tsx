import './styles/PreviewPage.css';

import { useFonts } from 'expo-font';
import { useWindowDimensions } from 'react-native';

import { SealLogo } from '@/shared/components';
import { fontAssets } from '@/theme';

import { FRAME_SIZE } from './PhoneFrame';
import { PreviewPhone } from './PreviewPhone';

/** The space that the header, the control panels and the gaps take from the frames. */
const RESERVED_SIZE = { width: 560, height: 104 };
const MIN_FRAME_SCALE = 0.6;

export function PreviewPage({ relayUrl }: { relayUrl: string }) {
  useFonts(fontAssets);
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
      </header>
      <main className="preview-phones">
        <PreviewPhone deviceName="a" title="Phone A" relayUrl={relayUrl} scale={scale} />
        <PreviewPhone deviceName="b" title="Phone B" relayUrl={relayUrl} scale={scale} />
      </main>
    </div>
  );
}
