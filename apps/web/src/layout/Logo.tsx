import type { ReactNode } from 'react';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <svg width={size} height={size} viewBox="3 3 26 26" fill="none" strokeWidth={2} aria-hidden>
      <path d="M6.5 24a11 11 0 1 1 19 0" stroke="var(--color-border)" />
      <path d="M6.5 24A11 11 0 0 1 22.6 9.7" stroke="var(--color-accent)" />
      <path d="m16 18.5 4-5" stroke="var(--color-text)" strokeWidth={1.5} strokeLinecap="round" />
      <circle cx={16} cy={18.5} r={2.2} fill="var(--color-record)" />
    </svg>
  );
}
