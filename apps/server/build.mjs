import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // core is TypeScript source, so it is the one dependency that Node cannot load from node_modules.
  external: Object.keys(dependencies).filter((name) => name !== '@engine-telemetry/core'),
  logLevel: 'info',
});
