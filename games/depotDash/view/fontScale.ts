/** Larger text would cover the road. */
const MAX_RACE_FONT_SCALE = 1.5;
const MAX_OVERLAY_FONT_SCALE = 2;

export interface FontScales {
  /** For text that shows while the driver steers. */
  race: number;
  /** For the splash and the results. */
  overlay: number;
}

/** Reads the phone's text size from the URL fragment. Text never shrinks below its designed size. */
export function parseFontScales(fragment: string): FontScales {
  const parameters = new URLSearchParams(fragment.replace(/^#/, ''));
  const fontScale = Math.max(1, Number(parameters.get('fontScale')) || 1);
  return {
    race: Math.min(fontScale, MAX_RACE_FONT_SCALE),
    overlay: Math.min(fontScale, MAX_OVERLAY_FONT_SCALE),
  };
}

/** Sets the variables that the style sheets multiply their font sizes by. */
export function applyFontScales({ race, overlay }: FontScales): void {
  document.documentElement.style.setProperty('--race-scale', String(race));
  document.documentElement.style.setProperty('--overlay-scale', String(overlay));
}
