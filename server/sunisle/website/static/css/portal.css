.start-page {
  background: var(--background);
}
.start-page .site-header {
  color: #fff;
}
.start-page main {
  margin-top: -120px;
  padding-top: 0;
}

.hero {
  position: relative;
  padding-block: 160px 150px;
  background: linear-gradient(
    light-dark(#1c549b, #0b1230),
    light-dark(#2c6fb8, #1c2553) 72%,
    light-dark(#cfe0ee, #483a6e)
  );
  color: #fff;
}
.hero :is(a, button):focus-visible,
.start-page .site-header :focus-visible {
  outline-color: #fff;
}
.hero .container {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
  align-items: center;
  gap: 32px 56px;
}
.hero h1 {
  font-size: clamp(2rem, 4.4vw, 3.125rem);
  line-height: 1.18;
  text-wrap: balance;
  word-break: keep-all;
}
.hero .introduction {
  font-size: 1.0625rem;
}
.hero .actions-row {
  --accent: #fff;
  --on-accent: #174a86;
  margin-top: 8px;
}
.hero .button.tinted {
  background: light-dark(rgb(8 24 56 / 32%), rgb(255 255 255 / 14%));
}
.ridges {
  position: absolute;
  bottom: -1px;
  left: 0;
  width: 100%;
  height: 140px;
}
.ridges .far {
  fill: light-dark(#93b4c6, #2b2f5e);
}
.ridges .near {
  fill: light-dark(#6f9b88, #1d2445);
}
.ridges .ground {
  fill: var(--background);
}

.example {
  padding: 20px;
  border-radius: 24px;
  background: light-dark(rgb(8 24 56 / 45%), rgb(255 255 255 / 8%));
  gap: 12px;
  --accent: #fff;
  --on-accent: #174a86;
}
.example .chip {
  padding-inline: 14px;
  box-shadow: none;
  font-size: 0.875rem;
}
.example .chip[aria-pressed='false'] {
  background: rgb(255 255 255 / 12%);
  color: #fff;
}
.example-readout {
  min-height: 76px;
  gap: 16px;
}
.example-temperature {
  font: 300 4.5rem/1 var(--title-font);
}
.example-response {
  height: 176px;
  padding: 12px 16px;
  overflow: auto;
  border-radius: 14px;
  background: #161c26;
  color: #b9d9c4;
  color-scheme: dark;
}
.example[aria-busy='true'] :is(.example-readout, .example-response) {
  opacity: 0.5;
}

.sections {
  gap: 48px;
  padding-top: 24px;
}
.route-card {
  gap: 10px;
  color: inherit;
  text-decoration: none;
  transition: translate 0.12s;
}
.route-card:hover {
  translate: 0 -2px;
}
.route-card code {
  color: var(--accent);
}
.limit-value {
  font: 300 2.75rem/1.1 var(--title-font);
}

.key-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: 12px;
}
.key-form .button {
  margin-top: 1.73rem;
}
.new-key {
  border: 2px solid var(--accent);
}

@media (max-width: 860px) {
  .hero .container {
    grid-template-columns: minmax(0, 1fr);
  }
  .hero {
    padding-block: 140px 110px;
  }
  .ridges {
    height: 96px;
  }
}
@media (max-width: 520px) {
  .example {
    padding: 14px;
  }
  .key-form {
    grid-template-columns: minmax(0, 1fr);
  }
  .key-form .button {
    margin-top: 0;
  }
}
