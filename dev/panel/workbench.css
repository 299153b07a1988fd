.workbench {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  min-width: 0;
}
.phone,
.app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  min-width: 0;
  overflow: clip;
  position: relative;
}
.wide {
  align-items: center;
  background: light-dark(#e2e8f0, #020617);
  gap: 32px;
  justify-content: center;
  padding: 16px 24px;
}
.wide .phone {
  border: 8px solid light-dark(#0f172a, #334155);
  border-radius: 36px;
  flex: none;
  height: min(844px, 100% - 16px);
  width: 390px;
}

.panel,
.system {
  color: light-dark(#0f172a, #f1f5f9);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.panel {
  align-items: start;
  display: grid;
  flex: 1;
  gap: 16px;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  max-height: 100%;
  max-width: 780px;
  overflow: auto;
}
.panel > section {
  background: light-dark(#fff, #1e293b);
  border-radius: 18px;
  padding: 18px;
}
.panel > section,
.panel form,
.system,
.line {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
:is(.panel, .system) :is(h1, h2, h3, p) {
  margin: 0;
}
.row {
  align-items: center;
  display: flex;
  gap: 8px;
}
.row > * {
  flex: 1 1 auto;
  min-width: 0;
}
:is(.panel, .system) :is(button, select, input:not([type])) {
  background: light-dark(#eef2f7, #334155);
  border: 0;
  border-radius: 10px;
  color: inherit;
  font: inherit;
  min-height: 38px;
  padding: 0 12px;
}
:is(.panel, .system) button {
  cursor: pointer;
  font-weight: 600;
}
.panel button:disabled {
  cursor: default;
  opacity: 0.4;
}
.workbench .row :is(.main, .go, .stop) {
  color: #fff;
}
.workbench .row .main {
  background: #2563eb;
  flex: none;
}
.workbench .row .go {
  background: #04835c;
}
.workbench .row .stop {
  background: #d91a45;
}

.lines {
  background: light-dark(#f8fafc, #0f172a);
  border-radius: 12px;
  display: flex;
  flex-direction: column-reverse;
  gap: 6px;
  height: 200px;
  overflow: auto;
  padding: 10px;
}
.line {
  align-self: end;
  background: light-dark(#dbeafe, #1e3a5f);
  border-radius: 12px;
  gap: 2px;
  max-width: 85%;
  overflow-wrap: anywhere;
  padding: 6px 10px;
}
.line.reply {
  align-self: start;
  background: light-dark(#e2e8f0, #334155);
}
.line :is(img, audio) {
  max-width: 100%;
}

.system {
  background: #172554;
  color-scheme: dark;
  inset: 0;
  overflow: auto;
  padding: 64px 16px 24px;
  position: absolute;
  text-align: center;
}
.card {
  background: light-dark(#eef2f7, #1e293b);
  border-radius: 16px;
  padding: 8px 12px;
}
.system .card h2 {
  margin: 8px 0 16px;
}
.workbench .card button.notification {
  background: none;
  font-weight: 400;
  padding: 0;
  text-align: left;
}
.notification b {
  display: block;
}
.unlock {
  margin-top: auto;
}
