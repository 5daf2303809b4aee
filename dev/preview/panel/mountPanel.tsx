import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderPage } from '../page';
import { PreviewPage } from './PreviewPage';
import './panel.css';

// The dev routes are on loopback, so they work while the computer is offline.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export function mountPanel(): void {
  renderPage(
    <QueryClientProvider client={queryClient}>
      <PreviewPage />
    </QueryClientProvider>,
  );
}
