.layout {
  display: grid;
  grid-template-columns: 256px minmax(0, 1fr);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100vh;
  padding: 22px 12px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--surface);
}

.sidebar .brand {
  padding: 0 8px 12px;
}

.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
}

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--secondary);
}

.sidebar nav a:hover {
  background: var(--background);
}

.sidebar nav a[aria-current] {
  background: var(--primary-tint);
  color: var(--accent);
  font-weight: 600;
}

.sidebar .segments {
  width: auto;
}

.sidebar .identity strong {
  flex: 1;
  font-size: 0.875rem;
  line-height: 1.25;
}

.count {
  min-width: 24px;
  margin-left: auto;
  padding: 2px 7px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--white);
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  min-height: 88px;
  padding: 12px 24px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.page-heading {
  flex: 1 1 220px;
  min-width: 0;
}

.page-subtitle {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 4px;
  color: var(--secondary);
  font-size: 0.875rem;
}

.page-body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 24px;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.filters .segments {
  margin-right: auto;
}

.centered-page {
  display: grid;
  grid-template-columns: minmax(0, 440px);
  place-content: center;
  gap: 16px;
  min-height: 100vh;
  padding: 16px;
}

.centered-page > .segments {
  justify-self: center;
}

.sign-in {
  gap: 20px;
  padding: 32px;
  border-radius: 24px;
}

.google-button {
  color-scheme: light;
}

.access-request {
  flex-direction: column;
  gap: 4px;
  font-weight: 400;
}

.access-request code {
  margin-top: 4px;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  user-select: all;
}

@media (width < 900px) {
  .layout {
    display: block;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    height: auto;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .sidebar .brand {
    flex: 1 0 auto;
    padding: 0;
  }
  .sidebar nav {
    display: grid;
    flex: 100%;
    grid-template-columns: repeat(auto-fit, minmax(176px, 1fr));
    order: 1;
  }

  .sidebar nav a {
    gap: 8px;
    padding: 0 8px;
    font-size: 0.875rem;
  }

  .sidebar .identity > :not(button),
  .sidebar .brand span {
    display: none;
  }
  .page-header,
  .page-body {
    padding-inline: 16px;
  }
}
