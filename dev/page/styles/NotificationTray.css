.notification-tray {
  position: absolute;
  inset: auto 12px 48px;
  display: flex;
  flex-direction: column-reverse;
  gap: 8px;
}

.notification-tray button {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px;
  border: 0;
  border-radius: 22px;
  background: color-mix(in srgb, var(--surface) 85%, transparent);
  color: var(--text);
  font: inherit;
  font-size: 15px;
  line-height: 20px;
  text-align: left;
  cursor: pointer;
}

.notification-tray b {
  display: block;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}

.notification-icon {
  display: grid;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 9px;
  background: #fbf7f4;
}
