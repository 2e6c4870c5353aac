import { useMutation } from '@tanstack/react-query';
import { Check, Copy } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import surfaces from '../ui/surfaces.module.css';
import text from '../ui/text.module.css';
import { TextField } from '../ui/TextField';
import styles from './sharing.module.css';

export function CreatedLink({ url }: { url: string }): ReactNode {
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(url) });
  return (
    <div className={surfaces.list}>
      <div className={styles.copyRow}>
        <TextField label="Your new link" readOnly value={url} onFocus={(event) => event.target.select()} />
        <Button
          variant="primary"
          autoFocus
          icon={copy.isSuccess ? Check : Copy}
          onClick={() => copy.mutate()}
        >
          {copy.isSuccess ? 'Copied' : 'Copy'}
        </Button>
      </div>
      {copy.isError && (
        <ErrorText message="The browser did not allow copying. Select the link and copy it." />
      )}
      <p className={text.caption}>Copy it now. For your privacy, it can't be shown again.</p>
    </div>
  );
}
