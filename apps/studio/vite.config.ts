import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/studio/',
  plugins: [react()],
  // A running server or another test run may be serving the previous build's files.
  build: { emptyOutDir: false, chunkSizeWarningLimit: 1600 },
});
