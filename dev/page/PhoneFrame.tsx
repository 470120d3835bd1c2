import './styles/PhoneFrame.css';

import type { PropsWithChildren } from 'react';

/** A 390 × 844 screen inside a 10-pixel bezel. */
export const FRAME_SIZE = { width: 410, height: 864 };

export function PhoneFrame({ scale, children }: PropsWithChildren<{ scale: number }>) {
  return (
    <div style={{ width: FRAME_SIZE.width * scale, height: FRAME_SIZE.height * scale }}>
      <div className="phone-frame" style={{ ...FRAME_SIZE, transform: `scale(${scale})` }}>
        <div className="phone-screen">{children}</div>
      </div>
    </div>
  );
}
