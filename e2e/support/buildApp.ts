import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview } from '../../dev/workspace/buildPreview';

export default async function buildApp() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'handrail-preview-'));
  await buildPreview(outputDirectory);
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
