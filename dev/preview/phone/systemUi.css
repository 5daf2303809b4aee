.system-ui {
  position: fixed;
  inset: 0;
  /* Above react-native-web's modals. */
  z-index: 10000;
  pointer-events: none;
  font-size: 14px;

  button {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  span {
    color: var(--muted);
  }
}

.system-notification,
.system-toast,
.system-prompt {
  position: absolute;
  inset-inline: 8px;
  margin-inline: auto;
  border-radius: 16px;
  background: light-dark(var(--surface), var(--fill));
  box-shadow:
    0 0 0 1px var(--separator),
    0 8px 28px #0004;
}

.system-notification {
  top: 6px;
  max-width: 400px;
  animation: slide-in-and-out 5s forwards;

  button {
    display: grid;
    width: 100%;
    padding: 8px 16px;
    text-align: start;
  }

  button > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  /* Only the middle takes taps, so that the header's buttons below both ends stay usable. */
  button::after {
    content: '';
    position: absolute;
    inset: 0 112px 0 56px;
    pointer-events: auto;
  }
}

.system-toast {
  top: 12px;
  display: flex;
  gap: 8px;
  width: fit-content;
  padding: 10px 16px;
  font-weight: 500;
  animation: slide-in-and-out 4s forwards;

  &.success::before {
    content: '✓' / '';
    color: var(--accent);
  }

  &.error::before {
    content: '✕' / '';
    color: var(--critical);
  }
}

.system-prompt {
  top: 72px;
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px;
  width: 248px;
  padding: 20px 12px 4px;
  text-align: center;

  strong,
  span {
    grid-column: span 2;
  }

  button {
    min-height: 44px;
    color: var(--accent);
    font-weight: 600;
    pointer-events: auto;
  }
}

@keyframes slide-in-and-out {
  0%,
  100% {
    translate: 0 calc(-100% - 40px);
  }

  6%,
  94% {
    translate: 0 0;
  }
}
