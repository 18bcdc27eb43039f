/* The phone app's tokens, as LOOK.md lists them. */
:root {
  color-scheme: light dark;
  --background: #f3f4f6;
  --surface: #ffffff;
  --border: #e5e7eb;
  --input-border: #8b93a1;
  --text: #111827;
  --secondary: #4b5563;
  --white: #ffffff;
  --primary: #4f46e5;
  --accent: #4f46e5;
  --primary-tint: #eef2ff;
  --success: #047857;
  --success-tint: #d1fae5;
  --success-fill: #047857;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
  --danger-fill: #b91c1c;
  --scrim: #030712a3;
  --shadow: 0 1px 3px #11182714;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0f1a;
    --surface: #171c2c;
    --border: #2b3247;
    --text: #f3f4f6;
    --secondary: #a8b0c0;
    --accent: #a5b4fc;
    --primary-tint: #252a55;
    --success: #6ee7b7;
    --success-tint: #0c3a2e;
    --warning: #fcd34d;
    --warning-tint: #42300a;
    --danger: #fca5a5;
    --danger-tint: #4a1518;
    --shadow: 0 0 0 1px var(--border);
  }
}
