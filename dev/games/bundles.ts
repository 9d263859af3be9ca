import { build, context, type BuildOptions } from 'esbuild';
import { mkdirSync, readFileSync } from 'node:fs';

/** The WebViews of Android 7 with updates, and of iOS 15. */
const BROWSER_TARGETS = ['chrome87', 'safari15'];

export const depotDashOptions = {
  entryPoints: ['index.html', 'main.ts', 'style.css'].map((name) => `games/depotDash/${name}`),
  loader: { '.html': 'copy' },
  outdir: 'games/dist',
  bundle: true,
  minify: true,
  target: BROWSER_TARGETS,
} satisfies BuildOptions;

/** Serves Depot Dash from memory, and rebuilds it after an edit. Other files come from games/dist. */
export async function serveDepotDash(host: string, port: number) {
  mkdirSync(depotDashOptions.outdir, { recursive: true });
  const builder = await context({ ...depotDashOptions, write: false });
  await builder.serve({ host, port, servedir: depotDashOptions.outdir });
  return { stop: () => builder.dispose() };
}

/** Returns the SDK files that the developer portal serves, by path. */
export async function buildSdkFiles(): Promise<Record<string, string>> {
  const { outputFiles } = await build({
    entryPoints: ['games/sdk/index.ts'],
    banner: { js: '// Highbeam game SDK. Generated from games/sdk by `npm run build:games`.' },
    bundle: true,
    format: 'esm',
    target: BROWSER_TARGETS,
    write: false,
  });
  const directory = 'server/internal/devportal/static';
  return {
    [`${directory}/highbeam-sdk.js`]: outputFiles.map(({ text }) => text).join(''),
    [`${directory}/highbeam-sdk.d.ts`]: `${readFileSync('games/sdk/types.ts', 'utf8')}
export declare function connectToMatch(): Promise<Match>;
`,
  };
}
