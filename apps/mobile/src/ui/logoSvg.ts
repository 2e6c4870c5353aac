import type { ThemeColors } from '@engine-telemetry/core/theme/tokens';

export type LogoColors = Pick<ThemeColors, 'border' | 'accent' | 'text' | 'record'>;

/** Returns the app's dial as an SVG document with an aspect ratio of 5:4. */
export function createLogoSvg({ border, accent, text, record }: LogoColors): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 80" fill="none">
  <path d="M11.9 72A44 44 0 1 1 88.1 72" stroke="${border}" stroke-width="8.5"/>
  <path d="M11.9 72A44 44 0 0 1 77.7 15.8" stroke="${accent}" stroke-width="8.5"/>
  <path d="M50 50L67 29" stroke="${text}" stroke-width="6" stroke-linecap="round"/>
  <circle cx="50" cy="50" r="9" fill="${record}"/>
</svg>`;
}
