import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, MouseEvent, ReactNode } from 'react';

import styles from './Button.module.css';

export interface ButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
  variant?: 'primary' | 'secondary' | 'plain' | 'danger' | 'destructive';
  icon?: LucideIcon;
  /** Shows a spinner and ignores clicks. Unlike `disabled`, it keeps the keyboard focus. */
  isBusy?: boolean;
}

function ignoreClick(event: MouseEvent): void {
  event.preventDefault();
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  isBusy = false,
  onClick,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={clsx(styles.button, styles[variant])}
      aria-disabled={isBusy || undefined}
      onClick={isBusy ? ignoreClick : onClick}
      {...buttonProps}
    >
      {isBusy ? <LoaderCircle size={18} className={styles.spinner} /> : Icon && <Icon size={18} />}
      {children}
    </button>
  );
}
