import tailwind from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
	// With relative paths and hash routes, any static host can serve the build from any folder.
	base: './',
	plugins: [react(), tailwind()]
});
