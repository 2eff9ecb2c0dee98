import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { z } from 'zod';
import { App } from './App';
import { queryClient } from './services/queryClient';
import { legibleGreys, theme } from './styles/theme';

// The server's Content-Security-Policy forbids the `eval` that zod would try.
z.config({ jitless: true });

createRoot(document.querySelector('#root') as Element).render(
  <MantineProvider
    theme={theme}
    cssVariablesResolver={legibleGreys}
    forceColorScheme="light"
  >
    <Notifications />
    <QueryClientProvider client={queryClient}>
      <BrowserRouter basename={import.meta.env.BASE_URL}>
        <App />
      </BrowserRouter>
    </QueryClientProvider>
  </MantineProvider>,
);
