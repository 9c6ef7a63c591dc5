import { z } from 'zod';
import { LANGUAGES } from '../../src/types/settings';

/** Each language in both themes and at both widths. */
const DEFAULT_VARIANT_NAMES = [
  'dark-en-430',
  'light-en-320',
  'light-ko-430',
  'dark-ko-320',
  'dark-zh-430',
  'light-zh-320',
  'light-ja-430',
  'dark-ja-320',
];

const variantSchema = z.object({
  theme: z.enum(['dark', 'light']),
  language: z.enum(LANGUAGES),
  width: z.coerce.number().int().positive(),
  textScalePct: z.coerce.number().positive().default(100),
});

export type Variant = z.infer<typeof variantSchema>;

export function listVariantNames(): string[] {
  return process.env.SCREENSHOT_VARIANTS?.split(',') ?? DEFAULT_VARIANT_NAMES;
}

/** `name` is theme-language-width, with an optional text scale: dark-en-390, light-ja-320-130. */
export function parseVariant(name: string): Variant {
  const [theme, language, width, textScalePct] = name.split('-');
  return variantSchema.parse({ theme, language, width, textScalePct });
}
