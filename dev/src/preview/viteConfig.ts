import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

const SCRIPTS = ['.tsx', '.ts', '.mjs', '.js'];

// Libraries ship `.web` files. The app has none: its stand-ins are handed in at the entry.
const extensions = [...SCRIPTS.map(end => `.web${end}`), ...SCRIPTS, '.json'];

const inDev = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Renders the React Native screens in a browser, with React's warnings on. */
export const viteConfig = {
  configFile: false,
  root: inDev(''),
  appType: 'mpa',
  mode: 'development',
  logLevel: 'warn',
  clearScreen: false,
  plugins: [react()],
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env.NODE_ENV': '"development"',
    'process.env': '{}',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { input: [inDev('index.html'), inDev('coop.html')] },
  },
} satisfies InlineConfig;
