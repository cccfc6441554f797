import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const { API_PORT = '8000', PREVIEW_PORT = '5173' } = process.env;

export default defineConfig({
  root: 'dev',
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  build: { outDir: '../build/preview', emptyOutDir: true, minify: false },
  clearScreen: false,
  preview: { port: Number(PREVIEW_PORT) },
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${API_PORT}`,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
});
