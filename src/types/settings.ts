export const LANGUAGES = ['ko', 'en', 'zh', 'ja'] as const;
export const SPEED_UNITS = ['ms', 'kmh'] as const;
export const THEME_MODES = ['system', 'light', 'dark'] as const;

export type Language = (typeof LANGUAGES)[number];
type SpeedUnit = (typeof SPEED_UNITS)[number];
type ThemeMode = (typeof THEME_MODES)[number];

export interface Settings {
  language: Language;
  disclaimerAccepted: boolean;
  speedUnit: SpeedUnit;
  themeMode: ThemeMode;
}
