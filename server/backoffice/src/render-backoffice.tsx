import '@fontsource-variable/inter/index.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { queryClient } from './api/query-client';
import { App } from './App';
import { initializeI18n } from './i18n';
import type { SignInControlProps } from './pages/SignInPage';
import './styles/index.css';

/** An entry point hands in the control that obtains a Google ID token. */
export function renderBackoffice(SignInControl: ComponentType<SignInControlProps>): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The document has no element with id root');

  initializeI18n();
  createRoot(container).render(
    <StrictMode>
      <QueryClientProvider client={queryClient}>
        <BrowserRouter basename="/backoffice">
          <App SignInControl={SignInControl} />
        </BrowserRouter>
      </QueryClientProvider>
    </StrictMode>,
  );
}
