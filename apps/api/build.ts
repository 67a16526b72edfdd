import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/index.ts', 'src/moderate.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contracts package is TypeScript source, so it is inlined.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@tiebeam/contracts'),
});
await cp('src/views/templates', 'dist/views/templates', { recursive: true });
await cp('src/views/assets', 'dist/views/assets', { recursive: true });
