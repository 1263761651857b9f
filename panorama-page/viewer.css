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
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
}

.hotspot span {
  width: 30px;
  border-radius: 50%;
  background: #fffdf9;
  box-shadow:
    0 0 0 5px rgb(255 255 255 / 40%),
    0 2px 10px rgb(0 0 0 / 45%);
  color: #80563a;
  font:
    700 15px/30px system-ui,
    sans-serif;
  text-align: center;
}

.hotspot.selected span {
  background: #80563a;
  color: #fff;
  outline: 2px solid #fff;
}
