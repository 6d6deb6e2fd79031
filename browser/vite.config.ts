import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const adapter = (name: string) =>
  fileURLToPath(new URL(`src/adapters/${name}`, import.meta.url));

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

// The mode, live or sandbox, chooses the entry in index.html.
export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    extensions: [...EXTENSIONS.map((end) => `.web${end}`), ...EXTENSIONS],
    alias: {
      '@react-native-community/datetimepicker': adapter('dateTimePicker.tsx'),
      'react-native': 'react-native-web',
      'react-native-gesture-handler': adapter('gestureHandler.ts'),
      'react-native-keychain': adapter('keychain.ts'),
      'react-native-linear-gradient': adapter('linearGradient.tsx'),
      'react-native-share': adapter('share.ts'),
      'react-native-svg/css': adapter('svgCss.ts'),
    },
  },
  build: {
    outDir: `../dist/browser/${mode}`,
    emptyOutDir: true,
    // One file, so that no screen is missing once the network is gone.
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      // React Native libraries ship JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      // "use client" means nothing without server rendering.
      onwarn: (warning, warn) =>
        warning.code === 'MODULE_LEVEL_DIRECTIVE' || warn(warning),
    },
  },
}));
