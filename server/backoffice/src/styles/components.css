.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.card .card {
  padding: 20px 0;
  box-shadow: none;
}

.card-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.avatar,
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
}

.avatar {
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 700;
}

.identity,
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--text);
  overflow-wrap: anywhere;
}

.brand strong {
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.2;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 500;
}

.facts {
  display: grid;
  gap: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
}

.facts div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}

.facts dt {
  flex: none;
  color: var(--secondary);
}

.facts dd {
  font-weight: 500;
  text-align: right;
  overflow-wrap: anywhere;
}

.empty-state {
  align-items: center;
  gap: 8px;
  padding: 72px 24px;
  text-align: center;
}

.empty-state .tile {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 20px;
}

.empty-state .tile .lucide {
  width: 28px;
  height: 28px;
}

.empty-state h2 {
  font-size: 1.125rem;
}

.empty-state p {
  max-width: 420px;
  text-wrap: balance;
}

.empty-state .button {
  margin-top: 12px;
}

.skeleton div {
  height: 48px;
  border-radius: 12px;
  background: var(--border);
  animation: pulse 900ms infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.4;
  }
}

.table-card {
  padding: 0;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

th,
td {
  padding: 12px 20px;
  text-align: left;
}

th {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

td:first-child {
  min-width: 260px;
}

td time {
  white-space: nowrap;
}

td .excerpt {
  display: -webkit-box;
  min-width: 160px;
  max-width: 44ch;
  overflow: hidden;
  color: var(--secondary);
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}

tbody tr:has(.row-link):is(:hover, :focus-within) {
  background: color-mix(in srgb, var(--primary-tint) 50%, transparent);
}

.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

.load-more {
  display: grid;
  justify-items: center;
  gap: 12px;
}

.page-body > .load-more .button {
  background: var(--surface);
  box-shadow: var(--shadow);
}

.toast {
  position: fixed;
  right: 24px;
  bottom: 24px;
  display: flex;
  gap: 10px;
  max-width: calc(100vw - 48px);
  padding: 14px 20px;
  border-radius: 12px;
  background: var(--success-fill);
  color: var(--white);
  font-weight: 600;
  pointer-events: none;
}

dialog {
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 24px;
  background: var(--surface);
  color: inherit;
  box-shadow: var(--shadow);
}

dialog::backdrop {
  background: var(--scrim);
}
