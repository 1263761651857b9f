.card {
  padding: 24px;
  border-radius: var(--radius);
  background: var(--card);
  box-shadow: var(--shadow);
}

.icon-badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--accent) 14%, transparent);
  color: var(--accent);
}
.icon-badge.large {
  width: 72px;
  height: 72px;
  border-radius: 22px;
}
.icon-badge.large .icon {
  width: 36px;
  height: 36px;
  stroke-width: 1.5;
}

.badge {
  flex: none;
  padding: 3px 10px;
  border-radius: 14px;
  background: color-mix(in srgb, var(--accent) 13%, transparent);
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 14px;
  background: color-mix(in srgb, var(--accent) 12%, var(--card));
  color: var(--accent);
  font-size: 0.9375rem;
  font-weight: 500;
}
.notice .icon {
  margin-top: 2px;
}
.message {
  align-items: center;
  padding-block: 36px;
  text-align: center;
}
.message p {
  max-width: 40ch;
  overflow-wrap: anywhere;
}

.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 46px;
  padding: 6px 22px;
  border: 0;
  border-radius: 24px;
  background: var(--accent);
  color: var(--on-accent);
  font: 600 0.9375rem/1.3 var(--body-font);
  text-decoration: none;
  cursor: pointer;
  transition:
    scale 0.12s,
    filter 0.12s;
}
.button:hover,
.chip:hover {
  filter: brightness(1.06);
}
.button:active,
.chip:active {
  scale: 0.97;
}
.button.tinted {
  background: color-mix(in srgb, var(--accent) 13%, transparent);
  color: var(--accent);
}
.button.plain {
  flex: none;
  padding-inline: 12px;
  background: none;
  color: var(--accent);
}
.button.plain:hover {
  background: color-mix(in srgb, var(--accent) 10%, transparent);
}
form[aria-busy] .button {
  opacity: 0.6;
  cursor: progress;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chip {
  min-height: 44px;
  padding-inline: 16px;
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--text);
  font-weight: 400;
}
.chip[aria-current],
.chip[aria-pressed='true'] {
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field > label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 46px;
  padding: 10px 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: light-dark(#fff, #1a1d23);
  color: inherit;
  font: inherit;
}
.field select {
  padding-right: 40px;
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'%3E%3Cpath d='m6 9.5 6 6 6-6' fill='none' stroke='%23888' stroke-width='2'/%3E%3C/svg%3E");
  background-position: right 12px center;
  background-repeat: no-repeat;
  background-size: 20px;
  appearance: none;
}
.field textarea {
  resize: vertical;
}
.field :is(input, select, textarea):focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}
.field [aria-invalid='true'] {
  border-color: var(--red);
  outline-color: var(--red);
}
.field-error {
  color: var(--red);
  font-size: 0.875rem;
  font-weight: 500;
}
.field-hint {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.form-links {
  justify-content: center;
}

.list {
  padding-block: 8px;
}
.list > li {
  padding-block: 14px;
}
.list > li + li {
  border-top: 1px solid var(--divider);
}
.list .row-text {
  flex-basis: 170px;
}
.list .row-action {
  margin-left: auto;
}

.code-block {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 4px 4px 16px;
  border-radius: 14px;
  background: #161c26;
  color: #e6ebf2;
  --accent: #9fd3f0;
}
.code-block pre {
  flex: 1;
  min-width: 0;
  padding-block: 10px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

dialog {
  width: min(420px, 100vw - 32px);
  border: 0;
  color: inherit;
}
dialog::backdrop {
  background: rgb(10 12 16 / 55%);
}
.actions {
  justify-content: end;
}

@media (max-width: 720px) {
  .card:not(.list, .message) {
    padding: 16px;
  }
  .card.list,
  .card.message {
    padding-inline: 16px;
  }
}
@media (max-width: 520px) {
  .code-block {
    flex-direction: column;
    align-items: end;
    gap: 0;
  }
  .code-block pre {
    width: 100%;
    padding: 10px 12px 0 0;
  }
  .actions .button {
    flex: auto;
  }
}
@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
