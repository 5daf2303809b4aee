* {
  box-sizing: border-box;
  margin: 0;
}

.preview {
  display: grid;
  grid-template: minmax(0, 860px) / 406px 350px;
  place-content: center;
  column-gap: clamp(16px, 3vw, 48px);
  height: 100%;
  padding-block: 12px;
}

iframe {
  width: 100%;
  height: 100%;
  border: 8px solid light-dark(#12151a, #343b47);
  border-radius: 32px;
  box-shadow: 0 16px 48px #0003;
}

.panel {
  display: grid;
  grid-auto-rows: max-content;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  overflow-y: auto;
  scrollbar-width: thin;
}

header {
  padding: 4px 12px;
}

h1 {
  font-size: 17px;
  line-height: 26px;
}

.section {
  border: 1px solid var(--separator);
  border-radius: 10px;
  background: var(--surface);

  > summary {
    padding: 9px 12px;
    font-weight: 600;
  }

  > .fields {
    padding: 0 12px 12px;
  }
}

summary,
button:enabled {
  cursor: pointer;
}

summary::marker,
.muted {
  color: var(--muted);
}

[role='alert'] {
  color: var(--critical);
}

.count {
  float: inline-end;
  padding-inline: 7px;
  border-radius: 9px;
  background: var(--accent);
  color: var(--surface);
}

.fields {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 28px;

  > :first-child {
    flex: 1;
    min-width: 0;
  }

  > input[name] {
    width: 78%;
  }
}

button,
select,
input,
textarea {
  padding: 4px 8px;
  border: 1px solid var(--separator);
  border-radius: 6px;
  background: var(--background);
  color: inherit;
  font: inherit;
}

button:enabled:hover {
  background: var(--fill);
}

button:disabled {
  opacity: 0.45;
}

textarea {
  resize: vertical;
}

[type='checkbox'] {
  width: 16px;
  height: 16px;
  accent-color: var(--accent);
}

code {
  font-size: 11px;
  overflow-wrap: anywhere;
}

.card {
  display: grid;
  padding: 8px;
  border: 0;
  border-radius: 6px;
  background: var(--background);
  overflow-wrap: anywhere;
  text-align: start;
}

.account {
  display: grid;
  grid-template-columns: 72px 1fr;
  align-items: baseline;
  padding-bottom: 4px;
  border-bottom: 1px solid var(--fill);

  > span {
    grid-row: span 2;
    text-transform: capitalize;
  }
}

.copy {
  display: flex;
  justify-content: space-between;
  gap: 4px;
  padding: 3px 4px;
  border: 0;
  background: none;
  text-align: start;

  > span {
    color: var(--accent);
  }
}

.mail-text {
  padding: 8px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
