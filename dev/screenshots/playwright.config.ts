import { defineConfig } from '@playwright/test';
import { createPreviewConfig } from '../automation/previewConfig';
import { listVariantNames, parseVariant } from './variants';

const PORT = 5181;
const ASPECT_RATIO = 19.5 / 9;

export default defineConfig(createPreviewConfig(PORT), {
  testMatch: '*.screens.ts',
  fullyParallel: true,
  projects: listVariantNames().map(name => {
    const { theme, width } = parseVariant(name);
    const viewport = { width, height: Math.round(width * ASPECT_RATIO) };
    return {
      name,
      use: { colorScheme: theme, viewport, deviceScaleFactor: 2, actionTimeout: 20_000 },
    };
  }),
});
