form,
.field,
.actions {
  display: flex;
  flex-direction: column;
}

form {
  gap: 20px;
}

.field {
  gap: 8px;
}

.actions {
  gap: 12px;
}

input,
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

.field label {
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 1.25rem;
}

.box {
  display: flex;
  overflow: hidden;
  border: 1px solid var(--ink-faint);
  border-radius: 12px;
  background: var(--raised);
}

.box:focus-within {
  border-color: var(--accent-ink);
  outline: 1px solid var(--accent-ink);
}

.box.invalid {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.box input {
  flex: 1;
  width: 0;
  min-height: 50px;
  padding: 8px 16px;
  outline: 0;
  scroll-margin-block: 40px 120px;
}

.box button {
  padding-inline: 16px;
  border-radius: 12px;
  outline-offset: -4px;
  color: var(--accent-ink);
  font-size: 0.875rem;
  font-weight: 700;
}

.box [autocomplete="one-time-code"] {
  min-height: 62px;
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}

.under-field {
  align-self: end;
  margin-block: -16px -8px;
  font-size: 0.875rem;
}

.choice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--raised);
  font-weight: 700;
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
}

.choice .note {
  display: block;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 24px;
  border: 1px solid transparent;
  border-radius: 26px;
  background: var(--accent);
  color: var(--accent-contrast);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button.quiet {
  background: var(--raised);
  color: var(--ink);
}

.button.destructive {
  background: var(--danger);
  color: var(--canvas);
}

.button:active,
.button[aria-busy] {
  opacity: 0.85;
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: scale 0.1s;
  }

  .button:active {
    scale: 0.98;
  }

  .button[aria-busy]::before {
    content: "";
    padding: 6px;
    border: 2px solid;
    border-top-color: transparent;
    border-radius: 50%;
    animation: spin 0.8s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
