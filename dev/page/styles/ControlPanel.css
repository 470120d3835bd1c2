.control-heading {
  margin: 4px 0 0;
  color: var(--text-muted);
  font: inherit;
}

.control-group {
  flex-shrink: 0;
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface);
}

.control-row {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  height: 44px;
  padding: 0 14px;
  border: 0;
  outline-offset: -3px;
  background: none;
  color: inherit;
  font:
    13px Inter_500Medium,
    system-ui,
    sans-serif;
  cursor: pointer;
}

.control-row + .control-row {
  border-top: 1px solid var(--background);
}

.control-row:hover {
  background: var(--primary-container);
}

.control-row:active {
  opacity: 0.7;
}

.control-switch {
  width: 30px;
  margin-left: auto;
  padding: 2px;
  border-radius: 10px;
  background: var(--outline);
  transition: background 150ms;
}

.control-switch::after {
  content: '';
  display: block;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: white;
  box-shadow: 0 1px 2px rgb(0 0 0 / 25%);
  transition: transform 150ms;
}

[aria-checked='true'] > .control-switch {
  background: var(--primary);
}

[aria-checked='true'] > .control-switch::after {
  transform: translateX(14px);
}
