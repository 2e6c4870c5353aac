import type { ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import { LAYOUT, type Theme } from '@engine-telemetry/core/theme/tokens';

/** Publishes core's design tokens as CSS variables on the root element. */
export function applyTheme({ colorScheme, colors, channelColors }: Theme): void {
  const { dataset, style } = document.documentElement;
  dataset.scheme = colorScheme;
  for (const [token, color] of Object.entries(colors)) style.setProperty(`--color-${token}`, color);
  for (const [key, color] of Object.entries(channelColors)) style.setProperty(`--channel-${key}`, color);
  for (const [token, size] of Object.entries(LAYOUT)) style.setProperty(`--layout-${token}`, `${size}px`);
}

export function getChannelColor(channelKey: ChannelKey): string {
  return `var(--channel-${channelKey})`;
}
