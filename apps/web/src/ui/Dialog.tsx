import { clsx } from 'clsx';
import { X } from 'lucide-react';
import { useEffect, useId, useRef, type ReactNode } from 'react';

import { Button } from './Button';
import styles from './Dialog.module.css';
import text from './text.module.css';

interface DialogProps {
  title: string;
  description: string;
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while it is mounted. It is a bottom sheet on a narrow screen. */
export function Dialog({ title, description, isWide = false, onClose, children }: DialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      className={clsx(styles.dialog, isWide && styles.wide)}
      aria-labelledby={titleId}
      closedby="any"
      onClose={onClose}
    >
      <div className={styles.header}>
        <div>
          <h2 id={titleId}>{title}</h2>
          <p className={text.secondary}>{description}</p>
        </div>
        <Button variant="plain" icon={X} aria-label="Close" onClick={() => dialogRef.current?.close()} />
      </div>
      {children}
    </dialog>
  );
}
