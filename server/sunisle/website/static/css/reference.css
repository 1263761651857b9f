/* Gives Swagger UI the site's colours and type. The id outranks its own light and dark rules. */
html.dark-mode {
  background: none;
}
#reference {
  min-height: 60vh;
}
#reference .swagger-ui {
  background: none;
  color: var(--text);
}
#reference .wrapper {
  max-width: none;
  padding: 0;
}

#reference
  :is(
    p,
    li,
    h4,
    h5,
    th,
    td,
    label,
    button,
    select,
    input,
    small,
    .opblock-summary-description,
    .parameter__name
  ) {
  font-family: var(--body-font);
}
#reference
  :is(
    p,
    li,
    h4,
    h5,
    th,
    td,
    .opblock-tag,
    .opblock-summary-path,
    .parameter__name
  ) {
  color: var(--text);
}
#reference
  :is(.opblock-summary-description, .parameter__in, .opblock-tag small) {
  color: var(--secondary-text);
}
#reference :is(.markdown, .renderedMarkdown) code {
  padding: 1px 5px;
  background: var(--divider);
  color: var(--text);
  font-weight: 400;
}

#reference .info {
  margin: 0;
}
#reference .info .main {
  display: none;
}
#reference .info p {
  max-width: 80ch;
  margin-inline: 0;
  font-size: 1rem;
}
#reference .scheme-container {
  margin: 0;
  padding: 0;
  background: none;
  box-shadow: none;
}
#reference .scheme-container .auth-wrapper {
  flex: 1;
  justify-content: start;
}
/* A padlock on each route would suggest that the key is required. */
#reference .authorization__btn {
  display: none;
}

#reference .opblock-tag {
  margin: 16px 0 4px;
  padding-inline: 0;
  border: 0;
  background: none;
  font: 600 1.25rem var(--title-font);
  text-transform: capitalize;
}
#reference :is(.opblock, section.models) {
  margin-bottom: 10px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius);
  background: var(--card);
  box-shadow: var(--shadow);
}
#reference .opblock-summary {
  padding: 12px 16px;
  border-color: var(--divider);
}
#reference .opblock-summary-method {
  min-width: 56px;
  border-radius: 14px;
  background: var(--accent);
  color: var(--on-accent);
  text-shadow: none;
}
#reference .opblock-section-header {
  background: color-mix(in srgb, var(--divider) 45%, transparent);
  box-shadow: none;
}
#reference .tab-item.active h4 span::after {
  background: none;
}
#reference .responses-inner {
  overflow-x: auto;
}

#reference .btn {
  min-height: 44px;
  border: 1px solid var(--accent);
  border-radius: 22px;
  background: none;
  box-shadow: none;
  color: var(--accent);
}
#reference .btn.authorize {
  display: flex;
  align-items: center;
}
#reference .btn.authorize :is(svg, path) {
  fill: var(--accent);
}
#reference .btn.authorize span {
  padding: 0 8px 0 0;
}
#reference .btn.execute {
  background: var(--accent);
  color: var(--on-accent);
}
#reference .btn-group {
  gap: 12px;
}
#reference .modal-ux {
  border-color: var(--divider);
  border-radius: var(--radius);
  background: var(--card);
}
