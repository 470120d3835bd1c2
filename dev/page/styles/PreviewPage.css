.preview-page {
  color-scheme: light dark;
  --background: light-dark(#efe8e3, #0d0b0a);
  --surface: light-dark(#ffffff, #26201e);
  --outline: light-dark(#e2d7d0, #453b37);
  --text: light-dark(#211a18, #f4edea);
  --text-muted: light-dark(#6f625d, #b0a39d);
  --primary: light-dark(#b8412a, #ff9478);
  --primary-container: light-dark(#fde6de, #54291f);

  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100vh;
  overflow: auto;
  background: var(--background);
  color: var(--text);
  font:
    13px/18px Inter_400Regular,
    system-ui,
    sans-serif;
}

.preview-page :is(h1, h2) {
  margin: 0;
  font:
    17px/22px Inter_700Bold,
    system-ui,
    sans-serif;
}

.preview-header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 18px 24px;
}

.preview-header p {
  margin: 0;
  color: var(--text-muted);
}

.preview-header b {
  color: var(--text);
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
  user-select: all;
}

.preview-relay {
  margin-left: auto;
  padding: 6px 12px;
  border-radius: 16px;
  background: var(--surface);
  color: var(--text-muted);
  white-space: nowrap;
}

.preview-phones {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  margin: auto;
  padding: 0 16px 24px;
}

.preview-phone {
  display: flex;
  gap: 24px;
}

.preview-phone:last-child {
  flex-direction: row-reverse;
}

.preview-sidebar {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 216px;
  /* Takes the phone's height and scrolls, so the phone stays in view. */
  contain: size;
  overflow-y: auto;
  scrollbar-width: thin;
}

.preview-sidebar :is(h2, h3) {
  padding-left: 14px;
}
