.button,
.icon-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  font-weight: 600;
  transition:
    filter 150ms,
    scale 150ms;
}

.button {
  padding: 8px 20px;
  border-radius: 12px;
}

.icon-button {
  width: 44px;
  border-radius: 50%;
  background: var(--background);
  color: var(--text);
}

:is(.button, .icon-button):hover {
  filter: brightness(0.95);
}

:is(.button, .icon-button):active {
  scale: 0.98;
}

.button[aria-disabled='true'] {
  opacity: 0.6;
  cursor: progress;
}

.button.primary {
  background: var(--primary);
  color: var(--white);
}

.button.secondary {
  background: var(--primary-tint);
  color: var(--accent);
}

.button.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.button.danger-filled {
  background: var(--danger-fill);
  color: var(--white);
}

.button.plain {
  background: var(--background);
}

.chip {
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  font-size: 0.875rem;
  font-weight: 500;
}

.chip:hover {
  background: var(--primary-tint);
  color: var(--accent);
}

input,
select,
textarea {
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
}

:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}

input::placeholder {
  color: var(--secondary);
}

textarea {
  resize: vertical;
}

textarea[aria-invalid='true'] {
  outline-color: var(--danger);
  border-color: var(--danger);
}

.field {
  display: grid;
  gap: 6px;
  margin-bottom: 6px;
  font-weight: 600;
}

.field > * {
  font-weight: 400;
}

.field-error {
  color: var(--danger);
}

.select select {
  padding-right: 40px;
  appearance: none;
}

.select .lucide {
  position: absolute;
  top: 12px;
  right: 12px;
  color: var(--secondary);
  pointer-events: none;
}

.select,
.search {
  position: relative;
}

.search input {
  width: 260px;
  padding-right: 44px;
}

.search .icon-button {
  position: absolute;
  inset: 0 0 0 auto;
  background: none;
  color: var(--secondary);
}

.segments {
  display: flex;
  flex-wrap: wrap;
  width: fit-content;
  border-radius: 12px;
  background: var(--border);
}

.segments button {
  flex: auto;
  min-height: 44px;
  padding: 0 14px;
  border: 3px solid transparent;
  border-radius: 12px;
  background-clip: padding-box;
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

.segments button:hover {
  color: var(--text);
}

.segments button[aria-pressed='true'] {
  background-color: var(--surface);
  color: var(--accent);
}
