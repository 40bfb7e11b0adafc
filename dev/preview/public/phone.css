@font-face {
  font-family: Inter-Regular;
  src: url(/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-Medium;
  src: url(/fonts/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(/fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/fonts/MaterialDesignIcons.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  font-family: Inter-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
#root {
  display: flex;
  flex-direction: column;
  /* A phone's text is selectable only where a view asks for it. */
  user-select: none;
}

/* A phone detaches hidden tabs. Unlike `display`, this keeps their lists' offsets. */
[aria-hidden='true'] [data-testid='tab-content'] {
  content-visibility: hidden;
}
/* Otherwise each element of a tab inherits a new value when the tab changes. */
[data-testid='tab-content'] {
  pointer-events: auto;
}

/* A phone draws neither permanent scroll bars nor a ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* The filter yields black over a light background and white over a dark one. */
.system-bar {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}
.system-bar.time {
  top: 16px;
  left: 32px;
  mask: url(#status-time);
}
.system-bar.indicators {
  top: 16px;
  right: 26px;
  mask: url(#status-indicators);
}
.system-bar.home {
  bottom: 8px;
  left: 33%;
  width: 34%;
  height: 5px;
  border-radius: 3px;
}

.sheet {
  width: 100%;
  max-width: none;
  height: calc(100% - 56px);
  max-height: none;
  margin: auto 0 0;
  padding: 0;
  border: 0;
  border-radius: 20px 20px 0 0;
  background: #fff;
  color: #111827;
  color-scheme: light;
}
.sheet[open] {
  display: flex;
  flex-direction: column;
}
.sheet::backdrop {
  background: rgb(17 24 39 / 50%);
}
.sheet header {
  display: grid;
  grid-template-columns: 84px 1fr 84px;
  align-items: center;
  border-bottom: 1px solid #e5e7eb;
  font: 15px Inter-SemiBold;
  text-align: center;
}
.sheet header button {
  height: 52px;
  border: 0;
  outline: none;
  background: none;
  color: #4f46e5;
  font: 16px Inter-Medium;
  cursor: pointer;
}
.shared-item {
  display: grid;
  gap: 16px;
  padding: 16px;
  overflow: auto;
  overflow-wrap: anywhere;
}
.shared-item img {
  width: 100%;
}
.embedded-page {
  flex: 1;
  width: 100%;
  border: 0;
}
@media (prefers-reduced-motion: no-preference) {
  .sheet[open] {
    animation: slide-up 0.25s ease-out;
  }
}
@keyframes slide-up {
  from {
    transform: translateY(100%);
  }
}

.link-toast {
  position: fixed;
  z-index: 100001;
  inset: 8px 24px auto;
  overflow: hidden;
  padding: 10px 16px;
  border-radius: 20px;
  background: #111827;
  color: #fff;
  font: 13px Inter-Medium;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.notifications {
  position: fixed;
  z-index: 99999;
  inset: 48px 8px auto;
  display: grid;
  gap: 8px;
  color-scheme: light dark;
}
.notifications article {
  display: flex;
  align-items: start;
  border-radius: 22px;
  background: light-dark(#f4f4f6, #2c2c31);
  box-shadow: 0 8px 28px rgb(0 0 0 / 28%);
}
.notifications button {
  border: 0;
  background: none;
  color: light-dark(#111827, #f3f4f6);
  cursor: pointer;
}
.notifications .content {
  flex: 1;
  display: grid;
  grid-template-columns: 38px 1fr;
  gap: 1px 10px;
  padding: 13px 0 13px 13px;
  font: 14px/18px Inter-Regular;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.notifications img {
  grid-row: span 2;
  align-self: center;
  width: 38px;
  border-radius: 9px;
}
.notifications strong {
  font: 14px/18px Inter-SemiBold;
}
.notifications .clear {
  width: 36px;
  height: 44px;
  font: 18px Inter-Regular;
}

.sheet:has(.permission-prompt) {
  height: fit-content;
}
.permission-prompt {
  display: grid;
  gap: 12px;
  padding: 20px 16px 40px;
  text-align: center;
}
.permission-prompt button {
  height: 48px;
  border: 0;
  border-radius: 12px;
  background: #eef2ff;
  color: #4f46e5;
  font: 16px Inter-SemiBold;
  cursor: pointer;
}
