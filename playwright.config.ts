import { defineConfig } from '@playwright/test';
import { createPreviewConfig } from './dev/automation/previewConfig';

const DEFAULT_PORT = 4180;

export default defineConfig(createPreviewConfig(DEFAULT_PORT), {
  testDir: 'test/browser',
  fullyParallel: true,
});
