import type { Config } from '../../config.js';

const translations = {
  el: {
    title: 'Διαγραφή λογαριασμού Timio',
    steps: [
      'Άνοιξε το Timio και συνδέσου.',
      'Πήγαινε στο <b>Προφίλ</b> και μετά στις <b>Ρυθμίσεις</b>.',
      'Πάτησε <b>Διαγραφή λογαριασμού</b> και επιβεβαίωσε.',
    ],
    sections: {
      'Τι σβήνεται':
        'Όνομα, τηλέφωνο, αναγνωριστικό Google, διευθύνσεις, φωτογραφίες, έγγραφα και ό,τι έχεις γράψει.',
      Πότε: 'Αμέσως. Αν εκκρεμεί δουλειά που έχει ανατεθεί, μόλις τελειώσει, μέσα σε 30 ημέρες. Μια ανοιχτή διαφωνία πρέπει πρώτα να λυθεί.',
      'Τι μένει':
        'Τα ποσά των πληρωμών και τα αστέρια των αξιολογήσεων, χωρίς κανένα στοιχείο σου. Για λογαριασμό σε αναστολή μένει και ένας μη αναστρέψιμος κωδικός του αναγνωριστικού Google.',
    },
    contact:
      'Δεν έχεις πια την εφαρμογή; Ζήτησε τη διαγραφή με email και γράψε μας το τηλέφωνο του λογαριασμού σου, για να την επιβεβαιώσουμε:',
  },
  en: {
    title: 'Delete your Timio account',
    steps: [
      'Open Timio and sign in.',
      'Go to <b>Profile</b>, then <b>Settings</b>.',
      'Tap <b>Delete account</b> and confirm.',
    ],
    sections: {
      'What is erased':
        'Your name, phone, Google identifier, addresses, photos, documents and everything you wrote.',
      When: 'At once. With an awarded job unfinished, when it ends, within 30 days. An open dispute must be resolved first.',
      'What stays':
        'Payment amounts and star ratings, with nothing that identifies you. For a suspended account, also a one-way code of its Google identifier.',
    },
    contact:
      'No longer have the app? Request deletion by email, with your account’s phone number so that we can confirm it:',
  },
};

const styles = `
  :root { color-scheme: light dark; font: 15px/1.5 Inter, system-ui, sans-serif; }
  body { margin: 0; background: light-dark(#f3f4f6, #0b0f1a); color: light-dark(#111827, #f3f4f6); }
  header { background: radial-gradient(circle at 95% 0, #ffffff1f 150px, transparent 151px) #4f46e5; color: #fff; }
  header div { display: flex; flex-wrap: wrap; align-items: center; gap: 10px; max-width: 960px; margin: auto; padding: 20px 16px 68px; font-size: 22px; font-weight: 700; }
  nav { display: flex; gap: 6px; margin-left: auto; }
  nav a { padding: 0 14px; border-radius: 22px; background: #ffffff1f; color: #fff; font-size: 14px; line-height: 44px; }
  main { display: flex; flex-wrap: wrap; gap: 16px; max-width: 960px; margin: -48px auto 0; padding: 0 16px; }
  section { flex: 1 1 320px; min-width: 0; padding: 20px; border-radius: 16px; background: light-dark(#fff, #171c2c); }
  h1 { margin: 0; font-size: 20px; line-height: 1.3; }
  h2 { margin: 16px 0 0; font-size: 16px; }
  p { margin: 4px 0 0; color: light-dark(#4b5563, #a8b0c0); }
  ol { padding: 0 0 8px; border-bottom: 1px solid light-dark(#e5e7eb, #2b3247); list-style: none; }
  li { position: relative; margin-bottom: 12px; padding: 3px 0 3px 40px; }
  li::before { position: absolute; top: 0; left: 0; width: 28px; border-radius: 50%; background: #4f46e5; color: #fff; font-weight: 600; line-height: 28px; text-align: center; content: counter(list-item); }
  a { color: light-dark(#4f46e5, #a5b4fc); font-weight: 600; text-decoration: none; }
  .contact { margin-top: 20px; padding: 16px 16px 4px; border-radius: 12px; background: light-dark(#eef2ff, #252a55); }
  .contact a { display: block; padding: 11px 0; overflow-wrap: anywhere; }
  footer { padding: 24px; color: light-dark(#4b5563, #a8b0c0); text-align: center; }`;

const logo = `
  <svg width="36" height="36" viewBox="0 0 48 48" aria-hidden="true">
    <rect width="48" height="48" rx="13" fill="#fff" />
    <path d="M13.5 13.5h21M24 13.5v21.5M16 27l8 8 8-8" fill="none" stroke="#4f46e5" stroke-width="4.6" stroke-linecap="round" stroke-linejoin="round" />
  </svg>`;

function escapeHtml(text: string): string {
  return text.replaceAll(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The public page that Google Play's listing links to. */
export function renderDeletionPage(operator: Config['operator']): string {
  const email = escapeHtml(operator.email);
  const columns = Object.entries(translations).map(
    ([language, { title, steps, sections, contact }]) => `
      <section id="${language}" lang="${language}">
        <h1>${title}</h1>
        <ol>${steps.map((step) => `<li>${step}</li>`).join('')}</ol>
        ${Object.entries(sections)
          .map(([heading, text]) => `<h2>${heading}</h2><p>${text}</p>`)
          .join('')}
        <p class="contact">${contact} <a href="mailto:${email}">${email}</a></p>
      </section>`,
  );
  return `<!doctype html>
    <html lang="el">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${translations.el.title} · ${translations.en.title}</title>
        <style>${styles}</style>
      </head>
      <body>
        <header>
          <div>
            ${logo} Timio
            <nav><a href="#el" aria-label="Ελληνικά">ΕΛ</a><a href="#en" lang="en" aria-label="English">EN</a></nav>
          </div>
        </header>
        <main>${columns.join('')}</main>
        <footer>${escapeHtml(operator.name)}</footer>
      </body>
    </html>`;
}
