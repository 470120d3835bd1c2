/* expo-status-bar does nothing in a browser, so this filter picks black or white from the backdrop. */
.status-bar,
.home-indicator {
  position: absolute;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  height: 47px;
}

.home-indicator {
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
}

.home-screen {
  position: absolute;
  inset: 0;
  padding: 76px 28px;
  background: linear-gradient(165deg, #3b6f73, #1c2e30 55%, #54291f);
}

.home-screen > button {
  display: grid;
  gap: 6px;
  padding: 0;
  border: 0;
  background: none;
  color: white;
  font: inherit;
  cursor: pointer;
}

.home-screen button:active {
  opacity: 0.7;
}

.home-screen-icon {
  display: grid;
  place-items: center;
  width: 62px;
  height: 62px;
  border-radius: 15px;
  background: #fbf7f4;
}
