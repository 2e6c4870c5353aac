import { Eye, EyeOff } from 'lucide-react';
import { useId, useState, type ComponentProps, type ReactNode } from 'react';

import { Button } from './Button';
import { ErrorText } from './ErrorText';
import text from './text.module.css';
import styles from './TextField.module.css';

interface TextFieldProps extends ComponentProps<'input'> {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, type, ...inputProps }: TextFieldProps): ReactNode {
  const inputId = useId();
  const descriptionId = useId();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <div className={styles.field}>
      <label htmlFor={inputId} className={text.label}>
        {label}
      </label>
      <div className={styles.control}>
        <input
          id={inputId}
          type={isPasswordVisible ? 'text' : type}
          autoCapitalize="none"
          spellCheck={false}
          aria-invalid={error !== undefined}
          aria-describedby={(error ?? hint) && descriptionId}
          {...inputProps}
        />
        {type === 'password' && (
          <Button
            variant="plain"
            icon={isPasswordVisible ? EyeOff : Eye}
            aria-label={isPasswordVisible ? 'Hide password' : 'Show password'}
            onClick={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </div>
      <ErrorText id={descriptionId} message={error} />
      {hint && !error && (
        <p id={descriptionId} className={text.caption}>
          {hint}
        </p>
      )}
    </div>
  );
}
