#root {
  flex-direction: column;
}

.desktop-preview,
.test-login-bar {
  --background: #0f172a;
  --surface: #1e293b;
  --border: #3b4a61;
  --text: #f1f5f9;
  --text-muted: #a2b1c6;
  --primary: #7db4ff;
  --bezel: #020617;

  color: var(--text);
  color-scheme: dark;
  font:
    14px / 1.4 Inter_400Regular,
    system-ui,
    sans-serif;
}
:is(.desktop-preview, .test-login-bar) :is(h1, h2, strong) {
  margin: 0;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}
:is(.desktop-preview, .test-login-bar) button {
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
:is(.desktop-preview, .test-login-bar) button:hover {
  border-color: var(--primary);
}

.desktop-preview {
  position: relative;
  flex: 1;
  overflow: auto;
  background: linear-gradient(90deg, transparent, var(--background) 23% 77%, transparent);
}
.desktop-preview header {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 56px;
  padding: 0 24px;
}
.desktop-preview h1 {
  flex: 1;
  font-size: 18px;
}
.desktop-preview h1 small {
  margin-left: 6px;
}
.desktop-preview small {
  color: var(--text-muted);
  font-size: 12px;
}
.desktop-preview [role='alert'] {
  color: #fca5a5;
}

.devices {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
}
.device {
  display: flex;
  align-items: center;
  gap: 24px;
}

.bezel {
  position: relative;
  padding: 8px;
  border-radius: 52px;
  background: var(--bezel);
  box-shadow: 0 0 0 2px var(--border);
}
.bezel iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 92px, 844px);
  border: 0;
  border-radius: 44px;
}
/* The camera cutout and the home bar. */
.bezel::before,
.bezel::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}
.bezel::before {
  top: 19px;
  width: 104px;
  height: 28px;
  background: var(--bezel);
}
.bezel.android::before {
  width: 22px;
  height: 22px;
}
.bezel::after {
  bottom: 16px;
  width: 132px;
  height: 5px;
  background: rgb(128 128 128 / 70%);
}

.controls,
.control-group {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.control-group {
  width: 184px;
  padding: 12px 0;
}
.control-group h2 {
  color: var(--text-muted);
  font-size: 13px;
}
.control-group .test-login {
  text-align: left;
}
.control-group .test-login small {
  display: block;
}
.control-group label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;
}

.platforms {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.platforms [aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--background);
}

.controls [role='switch'] {
  appearance: none;
  width: 36px;
  height: 22px;
  margin: 2px 0;
  border-radius: 11px;
  background: radial-gradient(circle, white 8px, transparent 9px) left / 22px 22px no-repeat var(--border);
  transition: background 150ms;
  cursor: inherit;
}
.controls [role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

.test-login-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 8px;
  background: var(--background);
}
.test-login-bar .test-login small {
  display: none;
}
