import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

const previewConfigFile = fileURLToPath(new URL('../preview/vite.config.ts', import.meta.url));

/** Writes the production build of the browser preview to `outputDirectory`. */
export async function buildPreview(outputDirectory: string, configFile = previewConfigFile): Promise<void> {
  await execa({
    preferLocal: true,
    env: { NODE_ENV: 'production' },
  })`vite build --config ${configFile} --mode workspace --outDir ${outputDirectory}`;
}
