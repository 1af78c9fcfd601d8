import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { SessionProvider } from './api/SessionProvider';
import { RouterProvider } from 'react-router/dom';
import { router } from './shell/router';
import { initializeI18n } from './i18n/i18n';
import './styles/theme.css';
import './styles/controls.css';
import './styles/layout.css';
import './styles/results.css';
import './styles/projector.css';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with the id "root"');

initializeI18n();
createRoot(rootElement).render(
  <StrictMode>
    <SessionProvider>
      <RouterProvider router={router} />
    </SessionProvider>
  </StrictMode>,
);
