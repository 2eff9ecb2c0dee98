import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  // One file, on purpose: an office is left open for days, and a page fetched
  // on demand would be gone after an upgrade.
  build: { chunkSizeWarningLimit: 1500 },
});
