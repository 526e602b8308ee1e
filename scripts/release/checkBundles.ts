import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { createTemporaryDirectory, runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_BYTES = 6_200_000;
const DEVELOPMENT_MODULE = /^\/(dev|e2e|scripts|__tests__)\//;

const platformSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ ext: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformSchema, android: platformSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function exportBundles(flags: string[]) {
  const outputDirectory = createTemporaryDirectory();
  runExpo(['export', ...flags, '--output-dir', outputDirectory]);
  const { fileMetadata } = metadataSchema.parse(readJson(join(outputDirectory, 'metadata.json')));
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    return { platform, assets, bundlePath: join(outputDirectory, bundle) };
  });
}

function checkModules() {
  for (const { platform, bundlePath } of exportBundles(['--source-maps', '--no-bytecode'])) {
    const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
    const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));

    assert(
      sources.includes('/src/App.tsx'),
      `${platform} source paths must start at the project root`,
    );
    assert(
      developmentModules.length === 0,
      `${platform} bundle must have no development module, received ${developmentModules.join(', ')}`,
    );
  }
}

/** Exports without source maps, which would move the debug information out of the bytecode. */
function checkSizes() {
  for (const { platform, assets, bundlePath } of exportBundles([])) {
    const byteCount = statSync(bundlePath).size;
    const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;

    assert(
      bundlePath.endsWith('.hbc'),
      `${platform} bundle must be Hermes bytecode, received ${bundlePath}`,
    );
    assert(
      byteCount <= MAX_BYTECODE_BYTES,
      `${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`,
    );
    assert(fontCount === 1, `${platform} bundle must have 1 icon font, received ${fontCount}`);
    console.log(`${platform}: ${byteCount} bytes of bytecode`);
  }
}

checkModules();
checkSizes();
