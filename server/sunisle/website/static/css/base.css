@font-face {
  font-family: Bitter;
  font-weight: 300;
  font-display: swap;
  src: url('../fonts/Bitter-Light.ttf');
}
@font-face {
  font-family: Bitter;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/Bitter-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f6f1e7, #15181d);
  --card: light-dark(#fffdf9, #22262d);
  --text: light-dark(#22272b, #f1eee8);
  --secondary-text: light-dark(#5c6064, #a9adb3);
  --divider: light-dark(#e7e0d2, #343941);
  --input-border: light-dark(#928d82, #737983);
  --blue: light-dark(#1b6a8f, #7cc2e6);
  --green: light-dark(#2c6b48, #84c7a0);
  --red: light-dark(#b02d22, #f2917f);
  --amber: light-dark(#85520a, #edb760);
  --purple: light-dark(#5750a3, #b1abf2);
  --brown: light-dark(#80563a, #d6ac8c);
  --accent: var(--blue);
  --on-accent: light-dark(#fff, #15181d);
  --radius: 18px;
  --shadow: 0 2px 10px light-dark(rgb(70 50 20 / 8%), rgb(0 0 0 / 30%));
  --body-font:
    system-ui, 'PingFang TC', 'Noto Sans CJK TC', 'Microsoft JhengHei',
    sans-serif;
  --title-font: Bitter, var(--body-font);
  --code-font: ui-monospace, Menlo, Consolas, 'DejaVu Sans Mono', monospace;
}

.accent-green {
  --accent: var(--green);
}
.accent-red {
  --accent: var(--red);
}
.accent-amber {
  --accent: var(--amber);
}
.accent-purple {
  --accent: var(--purple);
}
.accent-brown {
  --accent: var(--brown);
}
.accent-grey {
  --accent: var(--secondary-text);
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  margin: 0;
  background:
    linear-gradient(
        color-mix(in srgb, var(--accent) 17%, transparent),
        transparent 300px
      )
      no-repeat,
    var(--background);
  color: var(--text);
  font: 1rem/1.55 var(--body-font);
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
ul,
pre,
figure,
dl,
dd {
  margin: 0;
}
h1,
h2,
h3 {
  font-family: var(--title-font);
  font-weight: 600;
  line-height: 1.3;
}
h1 {
  font-size: 1.8125rem;
}
h2 {
  font-size: 1.25rem;
}
h3 {
  font-size: 1rem;
}
ul {
  padding: 0;
  list-style: none;
}
a {
  color: var(--accent);
  text-underline-offset: 3px;
}
code,
pre {
  font-family: var(--code-font);
  font-size: 0.8125rem;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.secondary {
  color: var(--secondary-text);
  font-size: 0.875rem;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.container {
  width: 100%;
  max-width: 1080px;
  margin-inline: auto;
  padding-inline: 16px;
}
.container.narrow {
  max-width: 472px;
}
.container.medium {
  max-width: 800px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.stack.tight {
  gap: 4px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row.wrap {
  flex-wrap: wrap;
  gap: 8px 12px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  gap: 16px;
}
.columns > * {
  min-width: 0;
}
main {
  flex: 1;
  padding-block: 20px 56px;
}

.site-header {
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 4px;
  padding-block: 12px;
}
.site-header a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding-inline: 12px;
  border-radius: 22px;
  color: inherit;
  font-size: 0.9375rem;
  text-decoration: none;
  white-space: nowrap;
}
.site-header nav {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
}
.site-header a:not(.brand):hover,
.site-header a[aria-current] {
  background: color-mix(in srgb, currentColor 10%, transparent);
}
.site-header a[aria-current] {
  font-weight: 600;
}
.site-header .brand {
  gap: 10px;
  margin-right: auto;
  padding: 0;
  font: 600 1.25rem var(--title-font);
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px 24px;
  padding-block: 20px 28px;
  border-top: 1px solid var(--divider);
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.page-heading > div {
  min-width: 0;
}
.back-link {
  display: flex;
  align-items: center;
  align-self: start;
  min-height: 44px;
  margin: -12px 0 -12px -6px;
  text-decoration: none;
}

@media (max-width: 720px) {
  .site-header nav {
    order: 1;
    width: 100%;
  }
  .site-header nav a {
    padding-inline: 8px;
    font-size: 0.875rem;
  }
  main {
    padding-top: 8px;
  }
}
