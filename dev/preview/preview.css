/* A phone draws no scroll bar gutter, and no outline around a focused text field. */
* {
  scrollbar-width: none;
}
input:not([type='checkbox']),
textarea {
  outline: none;
}

/* A phone's switch has a white thumb inside its track. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }
  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background: white !important;
  }
  &:has(:checked) > div:nth-child(2) {
    left: 20px;
  }
}

/* A list corrects its own offset when rows above it resize. A browser would correct it a second time. */
* {
  overflow-anchor: none;
}

/* On a phone a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A browser scrolls even hidden overflow to a focused field, which displaces a sheet that is sliding in. */
div:has([role='dialog']) {
  overflow: clip !important;
}

/* On a phone a covered screen keeps its layout. At zero size a virtualized list would mount all its rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  opacity: 0;
}

#root {
  flex-direction: column;
}

.desktop-preview,
.test-login-bar {
  background: #1c1917;
  color: #fafaf9;
  color-scheme: dark;
  font:
    14px system-ui,
    sans-serif;
}

:is(.desktop-preview, .test-login-bar) :is(button, select) {
  padding: 8px 12px;
  border: 1px solid #44403c;
  border-radius: 10px;
  background: #292524;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
:is(.desktop-preview, .test-login-bar) button:hover {
  border-color: #7db4ff;
}

.desktop-preview {
  flex: 1;
  overflow: auto;
}
.desktop-preview header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 56px;
  padding: 0 24px;
}
.desktop-preview h1 {
  font-size: 16px;
}

.devices {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
}
.device {
  display: flex;
  gap: 20px;
}
.device iframe {
  width: 390px;
  height: clamp(568px, 100vh - 88px, 844px);
  border: 8px solid #44403c;
  border-radius: 36px;
}

.controls {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 184px;
}
.controls h2 {
  margin: 20px 0 0;
  color: #a8a29e;
  font-size: 13px;
}
.controls label {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 0;
}
.controls .test-login {
  text-align: left;
}
.controls .test-login small {
  display: block;
  color: #a8a29e;
}

.test-login-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 8px;
}
.test-login-bar .test-login small {
  display: none;
}
