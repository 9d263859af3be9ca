import path from 'node:path';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Returns the viewport of a typical phone, or of a small one when SCREENSHOT_SMALL is set. */
export function getViewport(): { width: number; height: number } {
  return process.env.SCREENSHOT_SMALL ? { width: 320, height: 640 } : { width: 390, height: 844 };
}

export function getOutputDirectory(feature: string): string {
  const suffix = process.env.SCREENSHOT_SMALL ? '-small' : '';
  return path.resolve('output/screenshots', feature + suffix);
}
