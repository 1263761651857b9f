.record-link {
  color: inherit;
  text-decoration: none;
}
.record-link:hover h2 {
  color: var(--accent);
}
.record-link h2,
.feed h2 {
  font-size: 1rem;
}
.record-link > .icon {
  color: var(--secondary-text);
}
.thumbnail {
  flex: none;
  width: 104px;
  height: 65px;
  border-radius: 10px;
  object-fit: cover;
}

.station-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 240px), 1fr));
  gap: 16px;
}
.station-grid a.card.record-link {
  display: block;
  height: 100%;
  padding: 0;
  overflow: hidden;
}
.station-grid img {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 10;
  object-fit: cover;
}
.station-grid .caption {
  padding: 14px 16px 16px;
}

.image-preview {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: 12px;
  object-fit: cover;
}
.image-preview.empty {
  display: grid;
  place-items: center;
  background: color-mix(in srgb, var(--accent) 10%, transparent);
  color: var(--accent);
}
.image-preview.empty .icon {
  width: 48px;
  height: 48px;
  stroke-width: 1.2;
}
.field input[type='file'] {
  padding: 6px;
  border-style: dashed;
  color: var(--secondary-text);
  font-size: 0.875rem;
  cursor: pointer;
}
.field input::file-selector-button {
  min-height: 36px;
  margin-right: 12px;
  padding-inline: 14px;
  border: 0;
  border-radius: 8px;
  background: color-mix(in srgb, var(--accent) 13%, transparent);
  color: var(--accent);
  font: 600 0.875rem var(--body-font);
  cursor: pointer;
}

.entry {
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}
.entry-fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 220px), 1fr));
  gap: 12px 16px;
}
.entry-fields.activities {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 380px), 1fr));
}
.entry {
  gap: 4px;
}
.add-entry,
.delete-record {
  align-self: start;
}
.remove-entry {
  align-self: end;
}
.checkbox {
  min-height: 44px;
  font-size: 0.875rem;
  cursor: pointer;
}
.checkbox input {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--accent);
}

.save-bar {
  position: sticky;
  bottom: 12px;
  align-self: end;
  padding: 10px 12px;
  border: 1px solid var(--divider);
  border-radius: 34px;
  background: var(--card);
  box-shadow: 0 6px 24px rgb(0 0 0 / 16%);
}
html:has(.save-bar) {
  scroll-padding-bottom: 96px;
}

.feed-error {
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 10px;
  background: color-mix(in srgb, var(--red) 9%, transparent);
  color: var(--red);
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
}
.statistics {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 12px;
}
.statistics dd {
  color: var(--accent);
  font: 300 2.5rem/1.2 var(--title-font);
}

@media (max-width: 520px) {
  .thumbnail {
    width: 60px;
    height: 60px;
  }
  .record-link > .icon {
    display: none;
  }
  .save-bar {
    align-self: stretch;
    gap: 8px;
    padding: 8px;
  }
  .save-bar .button {
    flex: auto;
    padding-inline: 10px;
  }
  .statistics {
    gap: 8px;
  }
  .statistics > div.card {
    padding: 12px 4px;
    text-align: center;
  }
  .feed .icon-badge {
    display: none;
  }
}
