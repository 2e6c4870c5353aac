import { useId, type ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import styles from './Popover.module.css';

interface PopoverProps extends ButtonProps {
  /** The content of the button that opens the panel. */
  label: ReactNode;
}

/** A button with a panel below it. The browser closes the panel on Escape and on a click outside. */
export function Popover({ label, children, ...buttonProps }: PopoverProps): ReactNode {
  const panelId = useId();
  return (
    <>
      <Button popoverTarget={panelId} {...buttonProps}>
        {label}
      </Button>
      <div id={panelId} popover="auto" className={styles.panel}>
        {children}
      </div>
    </>
  );
}
