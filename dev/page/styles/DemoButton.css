.demo-control {
  position: relative;
}

.demo-control button {
  width: 196px;
  height: 44px;
  border: 0;
  border-radius: 22px;
  background: var(--primary);
  color: var(--surface);
  font:
    13px Inter_600SemiBold,
    system-ui,
    sans-serif;
  cursor: pointer;
}

.demo-control button:enabled:active {
  opacity: 0.7;
}

.demo-control button:disabled {
  background: var(--surface);
  color: var(--text);
  cursor: progress;
}

.demo-control progress {
  position: absolute;
  bottom: 6px;
  left: 28px;
  width: 140px;
  height: 3px;
  overflow: hidden;
  border-radius: 2px;
  appearance: none;
}

.demo-control progress::-webkit-progress-bar {
  background: var(--outline);
}

.demo-control progress::-webkit-progress-value {
  background: var(--primary);
}

.demo-control [role='alert'] {
  position: absolute;
  top: 48px;
  right: 0;
  z-index: 1;
  width: max-content;
  max-width: 80vw;
  padding: 8px 14px;
  border-radius: 16px;
  background: light-dark(#fdebec, #3d1a1e);
  color: light-dark(#c21f32, #ff8a94);
  box-shadow: 0 8px 24px rgb(0 0 0 / 15%);
  pointer-events: none;
}
