import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  build: {
    // One file, on purpose: an office is left open for days, and a page fetched
    // on demand would be gone after an upgrade.
    chunkSizeWarningLimit: 1500,
    // The libraries' "use client" matters only to a server that renders React.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
