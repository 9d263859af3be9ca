import path from 'node:path';
import { z } from 'zod';

const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Each variant that is on adds its name to the output directory. */
const VARIANTS = ['small', 'large-text', 'long-names'] as const;

const optionsSchema = z.object({
  small: z.boolean().optional(),
  'large-text': z.boolean().optional(),
  'long-names': z.boolean().optional(),
  'full-page': z.boolean().optional(),
  theme: z.enum(COLOR_SCHEMES).optional(),
});

/** Validates the command's options, and passes them to Playwright's worker processes. */
export function setScreenshotOptions(options: unknown): void {
  process.env.SCREENSHOT_OPTIONS = JSON.stringify(optionsSchema.parse(options));
}

export function getScreenshotOptions(): z.infer<typeof optionsSchema> {
  return JSON.parse(process.env.SCREENSHOT_OPTIONS ?? '{}');
}

export function getColorSchemes(): readonly (typeof COLOR_SCHEMES)[number][] {
  const { theme } = getScreenshotOptions();
  return theme ? [theme] : COLOR_SCHEMES;
}

export function getViewport(): { width: number; height: number } {
  return getScreenshotOptions().small ? { width: 320, height: 640 } : { width: 390, height: 844 };
}

export function getOutputDirectory(feature: string): string {
  const variants = VARIANTS.filter((variant) => getScreenshotOptions()[variant]);
  return path.resolve('output/screenshots', [feature, ...variants].join('-'));
}
