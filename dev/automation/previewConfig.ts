import { spawnSync } from 'node:child_process';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const VITE_OPTIONS = '--config dev/vite.config.mjs --logLevel error';

function findChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH || spawnSync('which', ['chromium'], { encoding: 'utf8' }).stdout;
  if (!chromiumPath) {
    throw new Error('"chromium" is not on PATH. Set CHROMIUM_PATH to the browser executable');
  }
  return chromiumPath.trim();
}

/**
 * Builds the preview, serves it on loopback and opens it in the system's Chromium. Runs with
 * different values of PREVIEW_PORT share no files, so they can overlap.
 */
export function createPreviewConfig(defaultPort: number): PlaywrightTestConfig {
  const port = process.env.PREVIEW_PORT ?? String(defaultPort);
  const baseURL = `http://127.0.0.1:${port}`;
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', 'playwright', port);
  const viteOptions = `${VITE_OPTIONS} --outDir "${path.join(outputDirectory, 'preview')}"`;

  return {
    outputDir: path.join(outputDirectory, 'results'),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL,
      viewport: { width: 390, height: 844 },
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromiumPath(),
        args: [
          '--disable-background-networking',
          '--disable-component-update',
          '--disable-domain-reliability',
          '--no-pings',
          // Phones draw text without hinting or subpixel colours.
          '--font-render-hinting=none',
          '--disable-lcd-text',
        ],
      },
    },
    webServer: {
      command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${port} --strictPort`,
      cwd: PROJECT_DIRECTORY,
      url: baseURL,
      timeout: 180_000,
    },
  };
}
