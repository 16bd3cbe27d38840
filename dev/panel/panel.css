#panel {
  font:
    13px/18px Inter-Medium,
    sans-serif;
  color: #1a1a1a;
  color-scheme: light;
  accent-color: #274dd3;
}

#panel :is(button, input, select) {
  font: inherit;
  color: inherit;
}

.panel-body {
  position: fixed;
  z-index: 10000;
  inset: 0;
  display: none;
  flex-direction: column;
  gap: 10px;
  padding: 12px 24px;
  overflow-y: auto;
  background: #e4e5ea;
}

.panel-toggle[aria-expanded='true'] + .panel-body {
  display: flex;
}

/* Narrower than the app's screen margin, so it covers no control. */
#panel .panel-toggle {
  position: fixed;
  z-index: 10001;
  top: 45%;
  left: 0;
  width: 14px;
  padding: 10px 0;
  border: 0;
  border-radius: 0 8px 8px 0;
  font-size: 10px;
  line-height: 14px;
  color: #fff;
  background: #5c606a;
  writing-mode: vertical-rl;
  cursor: pointer;
}

.panel-body :is(h2, p) {
  margin: 0;
}

.panel-body h2 {
  font:
    17px/22px Inter-ExtraBold,
    sans-serif;
}

.panel-section {
  padding: 12px 14px;
  border-radius: 14px;
  background: #fff;
}

.panel-section > summary {
  font-family: Inter-Bold, sans-serif;
  cursor: pointer;
}

.panel-controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 6px;
  margin-top: 10px;
}

.panel-field {
  display: flex;
  flex: 0 0 100%;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel-field :is(select, input:not([type='checkbox'])) {
  box-sizing: border-box;
  width: 52%;
  padding: 4px 6px;
  border: 1px solid #878b95;
  border-radius: 8px;
  background: #fff;
}

.panel-button {
  padding: 6px 12px;
  border: 0;
  border-radius: 999px;
  background: #e9edfb;
  cursor: pointer;
}

.panel-button:hover:enabled {
  background: #d8e0f8;
}

.panel-button:disabled {
  opacity: 0.5;
  cursor: default;
}

.panel-controls progress {
  flex-basis: 100%;
}

.panel-text {
  flex-basis: 100%;
  color: #5c606a;
  overflow-wrap: anywhere;
}

.panel-text[role='alert'] {
  color: #c01c1c;
}

.panel-notice {
  position: fixed;
  z-index: 10000;
  inset: 0 0 auto;
  margin: 0;
  padding: 14px;
  text-align: center;
  color: #925000;
  background: #fef2dc;
}

@media (min-width: 760px) {
  #panel .panel-toggle {
    display: none;
  }

  .panel-body {
    display: flex;
    inset: 0 auto 0 calc(var(--screen-left) + var(--screen-width) + 32px);
    width: min(400px, 50vw - 68px);
    padding: var(--screen-top) 0;
    background: none;
    scrollbar-width: thin;
  }
}
