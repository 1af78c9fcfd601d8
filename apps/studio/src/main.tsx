import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { SessionProvider } from './api/SessionProvider';
import { App } from './App';
import { initializeI18n } from './i18n/i18n';
import './styles/theme.css';
import './styles/controls.css';
import './styles/layout.css';
import './styles/projector.css';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with the id "root"');

initializeI18n();
createRoot(rootElement).render(
  <StrictMode>
    <SessionProvider>
      <App />
    </SessionProvider>
  </StrictMode>,
);
