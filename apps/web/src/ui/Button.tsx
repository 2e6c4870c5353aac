import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, MouseEvent, ReactNode } from 'react';

import styles from './Button.module.css';

export interface ButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
  variant?: 'primary' | 'secondary' | 'plain' | 'danger' | 'destructive';
  icon?: LucideIcon;
  /** Set on a button that sends a request. True shows a spinner and, unlike `disabled`, keeps the focus. */
  isBusy?: boolean;
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  isBusy,
  onClick,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  function handleClick(event: MouseEvent<HTMLButtonElement>): void {
    // The second click of a double click can arrive before `isBusy` turns true, or after it is false again.
    const isRepeatedRequest = isBusy !== undefined && event.detail > 1;
    if (isBusy || isRepeatedRequest) event.preventDefault();
    else onClick?.(event);
  }

  return (
    <button
      type="button"
      className={clsx(styles.button, styles[variant])}
      aria-disabled={isBusy || undefined}
      onClick={handleClick}
      {...buttonProps}
    >
      {isBusy ? <LoaderCircle size={18} className={styles.spinner} /> : Icon && <Icon size={18} />}
      {children}
    </button>
  );
}
