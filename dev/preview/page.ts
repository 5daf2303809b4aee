import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './page.css';

/** False under `npm run demo`, which serves the page without a workspace server. */
export const hasWorkspaceServer = import.meta.env.MODE === 'workspace';

export function renderPage(content: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id "root"');
  createRoot(container).render(content);
}
