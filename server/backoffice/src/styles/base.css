* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

small {
  display: block;
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

ol {
  padding: 0;
  list-style: none;
}

a {
  color: var(--accent);
  font-weight: 500;
  text-decoration: none;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

h1:focus-visible {
  outline: none;
}

.lucide {
  flex: none;
  width: 20px;
  height: 20px;
}

.secondary-text {
  color: var(--secondary);
}

.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.tone-neutral {
  background: var(--background);
  color: var(--secondary);
}

.tone-accent {
  background: var(--primary-tint);
  color: var(--accent);
}

.tone-success {
  background: var(--success-tint);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
