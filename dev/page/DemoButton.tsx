import './styles/DemoButton.css';

import { startOfToday } from 'date-fns/startOfToday';
import { useState } from 'react';

import { loadBrowserSqlJs } from '../adapters/createBrowserDevice';
import { createMemoryDevice } from '../adapters/createMemoryDevice';
import { browserCodec } from '../adapters/media/browserCodec';
import { createDemoStorage } from '../demo/createDemoStorage';
import type { DeviceControls } from '../device/DeviceControls';
import { fetchSample } from '../samples/fetchSample';

type DemoState =
  | { status: 'idle' }
  | { status: 'loading'; fraction: number }
  | { status: 'failed'; reason: string };

interface DemoButtonProps {
  relayUrl: string;
  phoneA: DeviceControls;
  phoneB: DeviceControls;
}

export function DemoButton({ relayUrl, phoneA, phoneB }: DemoButtonProps) {
  const [state, setState] = useState<DemoState>({ status: 'idle' });

  async function loadDemo() {
    const hasData = (await phoneA.hasDatabase()) || (await phoneB.hasDatabase());
    if (hasData && !confirm('Replace the keys and messages on both phones?')) return;

    const storage = await createDemoStorage({
      relayUrl,
      now: Date.now(),
      startOfToday: startOfToday().getTime(),
      createDevice: () => createMemoryDevice(loadBrowserSqlJs),
      codec: browserCodec,
      readSample: fetchSample,
      onProgress: (fraction) => setState({ status: 'loading', fraction }),
    });
    await Promise.all([phoneA.resetStorage(storage.theo), phoneB.resetStorage(storage.mira)]);
  }

  function handleClick() {
    setState({ status: 'loading', fraction: 0 });
    loadDemo().then(
      () => setState({ status: 'idle' }),
      (error: Error) => setState({ status: 'failed', reason: error.message }),
    );
  }

  return (
    <div className="demo-control">
      <button type="button" disabled={state.status === 'loading'} onClick={handleClick}>
        {getButtonLabel(state)}
      </button>
      {state.status === 'loading' && (
        <progress aria-label="Demo conversation" value={state.fraction} />
      )}
      {state.status === 'failed' && (
        <div role="alert">The demo didn’t load: {state.reason}. Try again.</div>
      )}
    </div>
  );
}

function getButtonLabel(state: DemoState): string {
  if (state.status !== 'loading') return 'Load demo conversation';
  return state.fraction === 0 ? 'Pairing…' : 'Sending messages…';
}
