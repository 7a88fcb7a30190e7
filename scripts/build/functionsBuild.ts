import type { BuildOptions } from 'esbuild';
import { rmSync } from 'node:fs';
import { resolveFromRoot } from '../support/paths';

const TARGETS = {
  production: { entryPoint: 'functions/src/index.ts', outputDirectory: 'functions/lib' },
  development: { entryPoint: 'dev/functions/index.ts', outputDirectory: 'dev/functions/lib' },
};

/** Empties the target's output directory and returns its esbuild options. */
export function prepareFunctionsBuild(target: keyof typeof TARGETS): BuildOptions {
  const { entryPoint, outputDirectory } = TARGETS[target];
  rmSync(resolveFromRoot(outputDirectory), { recursive: true, force: true });
  return {
    entryPoints: [resolveFromRoot(entryPoint)],
    outdir: resolveFromRoot(outputDirectory),
    tsconfig: resolveFromRoot('tsconfig.json'),
    platform: 'node',
    target: 'node20',
    bundle: true,
    packages: 'external',
    // Each import() becomes a file of its own, so a function reads only the models that it uses.
    splitting: true,
    format: 'esm',
    outExtension: { '.js': '.mjs' },
    logLevel: 'warning',
  };
}
