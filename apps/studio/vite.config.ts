import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({ base: '/studio/', plugins: [react()], build: { chunkSizeWarningLimit: 1600 } });
