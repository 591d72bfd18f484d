import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';
import {createEnginePlugin} from './engine/enginePlugin.ts';
import {createScenarioListPlugin} from './scenarioListPlugin.ts';

const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const APP_SOURCES = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;
const GESTURE_SOURCES = /\/react-native-gesture-handler\/.*\.js$/;

/** Runs the Babel plugin that Metro runs for the phone. */
function createWorkletsPlugin(sources: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {id: sources, code: /worklet|reanimated|Gesture/},
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          retainLines: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? {code: result.code, map: null} : null;
      },
    },
  };
}

export default defineConfig(({command}) => {
  const define = {global: 'globalThis', __DEV__: String(command === 'serve')};
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: '../node_modules/.vite',
    define,
    plugins: [
      createWorkletsPlugin([APP_SOURCES, GESTURE_SOURCES]),
      createEnginePlugin(),
      createScenarioListPlugin(),
    ],
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    oxc: {jsx: {runtime: 'automatic'}},
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        transform: {define},
        plugins: [createWorkletsPlugin([GESTURE_SOURCES])],
      },
    },
    server: {host: '127.0.0.1', port: 5173, strictPort: true},
    preview: {host: '127.0.0.1'},
    build: {emptyOutDir: true, chunkSizeWarningLimit: 4000},
  };
});
