.phone-frame {
  position: absolute;
  box-sizing: border-box;
  padding: 10px;
  border-radius: 56px;
  background: #171312;
  box-shadow:
    0 0 0 2px #4a403c,
    0 24px 48px -12px rgb(60 30 20 / 35%);
  transform-origin: top left;
}

.phone-screen {
  position: relative;
  height: 100%;
  overflow: hidden;
  border-radius: 46px;
  background: var(--background);
}

.phone-screen iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
