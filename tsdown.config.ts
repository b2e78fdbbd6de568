import { defineConfig } from 'tsdown';

// The output stands as deep as `core/paths.ts`, which finds the migrations and the web app from there.
export default defineConfig({
  entry: 'backend/src/cli/main.ts',
  outDir: 'backend/dist/cli',
  tsconfig: 'backend/tsconfig.json',
  platform: 'node',
  target: 'node20',
  fixedExtension: false,
  dts: false,
  logLevel: 'warn',
});
