:root {
  --strip-height: 24px;
  --phone-width: 430px;
}

/* The transform makes the body the containing block of fixed elements, so the app's modals stay phone-wide. */
html > body {
  max-width: var(--phone-width);
  margin: 0 auto;
  background: #3a3a3a;
  transform: translate(0);
}

.phone-frame {
  display: flex;
  flex: 1;
  margin-top: var(--strip-height);
  overflow: hidden;
}

.dev-panel {
  position: fixed;
  inset: 0 0 auto;
  /* react-native-web gives a modal 9999. */
  z-index: 10000;
  height: var(--strip-height);
  color: #f5f5f5;
  color-scheme: dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.dev-strip {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  height: 100%;
  padding: 0 12px;
  border: 0;
  background: #000;
  color: #ababab;
  font-size: 11px;
  cursor: pointer;
}

.dev-content {
  box-sizing: border-box;
  width: 320px;
  max-height: calc(100dvh - var(--strip-height));
  padding: 0 12px 12px;
  overflow-y: auto;
  border-radius: 0 0 12px;
  background: #000;
}

/* In a wide window, the panel opens beside the app. */
@media (min-width: 1100px) {
  .dev-content {
    position: absolute;
    top: 0;
    left: 100%;
  }
}

.dev-content h2 {
  margin: 12px 0 4px;
  color: #ffd23f;
  font-size: inherit;
}

.dev-content ol {
  margin: 0 0 8px;
  padding-left: 28px;
}

.dev-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 26px;
}
