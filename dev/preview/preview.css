* {
  scrollbar-width: none;
}

body {
  background: #121212;
  user-select: none;
}

input,
textarea,
[aria-modal] :focus {
  outline: none;
}

img {
  -webkit-user-drag: none;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  background: #2d2d34;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 8px solid #050505;
  border-radius: 44px;
}

.home-indicator {
  position: fixed;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #80808099;
  pointer-events: none;
}

.pager {
  position: absolute;
  inset: 0;
  overflow: clip;
}

.pager,
.pager * {
  touch-action: pan-x;
}

.pager > div {
  height: 100%;
}

.pager-page {
  display: flex;
  height: 100%;
}

/* React Native for Web ignores `thumbColor` while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
