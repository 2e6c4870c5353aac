import type { ComponentProps, ReactNode } from 'react';

import { ItemText } from './ItemText';
import styles from './SwitchField.module.css';

interface SwitchFieldProps extends ComponentProps<'input'> {
  label: string;
  hint: string;
}

export function SwitchField({ label, hint, ...inputProps }: SwitchFieldProps): ReactNode {
  return (
    <label className={styles.field}>
      <ItemText title={label} detail={hint} />
      <input type="checkbox" role="switch" className={styles.switch} {...inputProps} />
    </label>
  );
}
