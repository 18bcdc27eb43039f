.case {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  align-items: start;
  gap: 16px;
}

.card-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
  gap: 16px;
}

.card-pair .facts {
  margin-top: auto;
}

.actions {
  display: grid;
  gap: 8px;
}

.history-entry {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--background);
}

.amount {
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: -0.02em;
}

.reported-content {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.decision-dialog {
  width: 600px;
}

.decision-dialog h2 {
  font-size: 1.125rem;
}

.templates {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 16px;
  padding: 0;
  border: 0;
}

.templates legend {
  margin-bottom: 8px;
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

.dialog-actions {
  display: flex;
  flex-flow: row-reverse wrap;
  gap: 8px;
}

.timeline li {
  position: relative;
  display: flex;
  gap: 12px;
}

.timeline li:not(:last-child) {
  padding-bottom: 20px;
}

.timeline li:not(:last-child)::before {
  position: absolute;
  inset: 44px auto 4px 19px;
  width: 2px;
  background: var(--border);
  content: '';
}

.timeline-entry {
  display: grid;
  gap: 8px;
  min-width: 0;
}

.chat {
  display: grid;
  gap: 8px;
}

.chat li {
  justify-self: start;
  max-width: 75%;
  padding: 10px 14px;
  border-radius: 16px 16px 16px 4px;
  background: var(--background);
}

.chat [data-sender='provider'] {
  justify-self: end;
  border-radius: 16px 16px 4px;
  background: var(--primary-tint);
}

.photo-grid {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.thumbnail {
  border-radius: 12px;
  cursor: zoom-in;
}

.thumbnail img {
  display: block;
  width: 120px;
  height: 90px;
  border-radius: 12px;
  background: var(--background);
  object-fit: cover;
}

.photo-dialog {
  width: 1100px;
}

.photo-dialog .card-header {
  margin-bottom: 12px;
}

.photo-viewer {
  position: relative;
}

.photo-tools {
  position: absolute;
  top: 12px;
  right: 20px;
  display: flex;
  gap: 8px;
}

.photo-tools .icon-button {
  border: 1px solid var(--border);
  background: var(--surface);
}

.photo-stage {
  --scale: 1;
  height: max(320px, 100vh - 272px);
  overflow: auto;
  border-radius: 12px;
  background: var(--background);
  container-type: size;
}

.photo-stage[data-zoomed='true'] {
  --scale: 2;
}

.photo-stage div {
  --width: calc(100cqw * var(--scale));
  --height: calc(100cqh * var(--scale));
  position: relative;
  width: var(--width);
  height: var(--height);
  overflow: hidden;
}

.photo-stage img {
  position: absolute;
  top: 50%;
  left: 50%;
  width: var(--width);
  height: var(--height);
  object-fit: contain;
  translate: -50% -50%;
}

/* A photo turned on its side swaps its box, so that it still fits the stage. */
.photo-stage:is([data-quarter-turns='1'], [data-quarter-turns='3']) img {
  width: var(--height);
  height: var(--width);
}

[data-quarter-turns='1'] img {
  rotate: 90deg;
}

[data-quarter-turns='2'] img {
  rotate: 180deg;
}

[data-quarter-turns='3'] img {
  rotate: 270deg;
}

/* The decision stays in view beside a long chat. The padding keeps the cards' shadows unclipped. */
@media (width >= 1100px) {
  .case-details {
    position: sticky;
    top: 12px;
    max-height: calc(100vh - 24px);
    margin: -4px;
    padding: 4px;
    overflow-y: auto;
    scrollbar-width: thin;
  }
}

@media (width < 1100px) {
  .case {
    grid-template-columns: minmax(0, 1fr);
  }
}
