html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

.pnlm-container {
  background: none;
  -webkit-tap-highlight-color: transparent;
}

/* The app draws the loading and failure states. The about box links to another site. */
.pnlm-load-box,
.pnlm-error-msg,
.pnlm-about-msg {
  display: none !important;
}

.hotspot {
  width: 44px;
  height: 44px;
}

/* A pin whose tip is on the instrument, so that it does not cover it. */
.hotspot span {
  position: absolute;
  bottom: 34px;
  left: 6px;
  width: 32px;
  border-radius: 50%;
  background: #fffdf9;
  box-shadow: 0 2px 8px rgb(0 0 0 / 35%);
  color: #80563a;
  font:
    700 16px/32px system-ui,
    sans-serif;
  text-align: center;
  transform-origin: center bottom;
}

.hotspot span::after {
  content: '';
  position: absolute;
  top: 100%;
  left: 15px;
  width: 2px;
  height: 12px;
  background: inherit;
}

/* Extends the touch target around the pin's head. */
.hotspot span::before {
  content: '';
  position: absolute;
  inset: -6px;
}

.hotspot.selected span {
  background: #80563a;
  color: #fff;
  outline: 2px solid #fff;
  transform: scale(1.2);
}
