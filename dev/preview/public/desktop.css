.desktop {
  --surface: light-dark(#fff, #151b2b);
  --control: light-dark(#f3f4f6, #1e2638);
  --border: light-dark(#e5e7eb, #273044);
  --text: light-dark(#111827, #f3f4f6);
  --muted: light-dark(#4b5563, #9ca3af);
  --accent: light-dark(#4f46e5, #a5b4fc);
  --tint: light-dark(#eef2ff, #23275a);
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 5vw, 64px);
  background: radial-gradient(
    circle at 35% 30%,
    light-dark(#e0e7ff, #1e1b4b),
    light-dark(#f3f4f6, #070a12) 65%
  );
  color: var(--text);
  font-size: 14px;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #0a0c12;
  border-radius: 54px;
  background: #0a0c12;
  box-shadow: 0 0 0 2px #4b5263, 0 30px 70px rgb(30 27 75 / 35%);
}

.panel {
  display: grid;
  align-content: start;
  gap: 12px;
  width: 340px;
  height: min(864px, 100vh - 24px);
  overflow-y: auto;
}
.panel > header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 0;
}
.panel h1 {
  margin: 0;
  font: 20px Inter-Bold;
  letter-spacing: -0.4px;
}
.panel h2 {
  margin: 0;
  font: 14px Inter-SemiBold;
}
.panel p {
  margin: 0;
  color: var(--muted);
  font-size: 13px;
  line-height: 18px;
}
.panel a {
  color: var(--accent);
  overflow-wrap: anywhere;
}
.panel section {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
.panel button,
.panel select {
  min-width: 0;
  height: 34px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: var(--tint);
  color: var(--accent);
  font: 13px Inter-Medium;
  cursor: pointer;
}
.panel select {
  border-right: 8px solid transparent;
  background: var(--control);
  color: var(--text);
}
.panel button:active {
  opacity: 0.7;
}

.panel .options {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: var(--control);
}
.panel .options button {
  flex: auto;
  height: 28px;
  padding: 0 4px;
  background: none;
  color: var(--muted);
}
.panel .options button[aria-pressed='true'] {
  background: light-dark(#fff, #374160);
  box-shadow: 0 1px 2px rgb(0 0 0 / 12%);
  color: var(--text);
}
