import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { InlineConfig } from 'vite';
import type { EmulatorAddress } from '../standIns/emulatorAddress';
import { getPorts } from '../standIns/ports';
import { assertPortsFree } from './addresses';
import { resolveFromRoot } from './paths';
import { sampleReceiptsPlugin } from './sampleReceiptsPlugin';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

/** The libraries ship their browser code in `.web.*` files. */
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

/** react-native-qrcode-svg ships JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

export function getPreviewOrigin({ host, portBase }: EmulatorAddress): string {
  return `http://${host}:${getPorts(portBase).preview}`;
}

async function createViteConfig(
  { host, portBase }: EmulatorAddress,
  mode: 'development' | 'production',
): Promise<InlineConfig> {
  const { default: createReactPlugin } = await import('@vitejs/plugin-react');
  return {
    configFile: false,
    mode,
    root: resolveFromRoot('dev/browser'),
    cacheDir: resolveFromRoot('.cache/vite'),
    logLevel: 'error',
    clearScreen: false,
    plugins: [createReactPlugin({ exclude: /\/(node_modules|\.cache)\// }), sampleReceiptsPlugin],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
    },
    preview: { host, port: getPorts(portBase).preview, strictPort: true },
    build: {
      outDir: resolveFromRoot('.cache/preview', String(portBase)),
      emptyOutDir: true,
      // Keeps the stack traces of failed tests readable.
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(page => resolveFromRoot('dev/browser', page)),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}

/** Serves the preview from source, with hot reloading. */
export async function startDevPreview(address: EmulatorAddress): Promise<void> {
  const { createServer } = await import('vite');
  const httpServer = createHttpServer();
  const { middlewares } = await createServer({
    ...(await createViteConfig(address, 'development')),
    // With a server of its own, Vite exits the process on SIGTERM before the stack has stopped.
    server: {
      middlewareMode: true,
      ws: { server: httpServer },
      warmup: { clientFiles: ['./*/main.tsx'] },
    },
  });
  httpServer.on('request', middlewares).listen(getPorts(address.portBase).preview, address.host);
  await once(httpServer, 'listening');
}

/** Makes a production build of the preview and serves it statically. Returns its stop function. */
export async function startBuiltPreview(address: EmulatorAddress): Promise<() => Promise<void>> {
  await assertPortsFree([getPorts(address.portBase).preview]);
  const { build, preview } = await import('vite');
  await build(await createViteConfig(address, 'production'));
  const server = await preview(await createViteConfig(address, 'production'));
  return () => server.close();
}
