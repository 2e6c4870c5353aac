import {
  CODE_LIFETIME_MINUTES,
  codeConfirmationSchema,
  type Credentials,
} from '@engine-telemetry/core/api/authEndpoints';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { apiClient } from '../api/apiClient';
import { describeError } from '../api/describeError';
import { ApiForm } from '../forms/ApiForm';
import { FormTextField } from '../forms/FormFields';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import styles from './AuthLayout.module.css';
import type { CodeFlow } from './codeFlows';
import { startSession } from './startSession';

const codeFormSchema = v.pick(codeConfirmationSchema, ['code']);

interface CodeFormProps {
  flow: CodeFlow;
  credentials: Credentials;
  resendCode: () => Promise<void>;
  onBack: () => void;
}

export function CodeForm({ flow, credentials, resendCode, onBack }: CodeFormProps): ReactNode {
  const resend = useMutation({ mutationFn: resendCode });

  return (
    <>
      <ApiForm
        schema={codeFormSchema}
        defaultValues={{ code: '' }}
        submitLabel={flow.confirmLabel}
        submitValues={({ code }) =>
          apiClient.sendRequest(flow.confirmEndpoint, { body: { ...credentials, code } }).then(startSession)
        }
      >
        <FormTextField
          name="code"
          label="Code"
          hint={`It works for ${CODE_LIFETIME_MINUTES} minutes. Look in your spam folder too.`}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </ApiForm>
      <div className={styles.alternatives}>
        <Button isBusy={resend.isPending} onClick={() => resend.mutate()}>
          Send a new code
        </Button>
        <Button onClick={onBack}>Change e-mail</Button>
      </div>
      {resend.isSuccess && <p role="status">A new code is on its way.</p>}
      {resend.isError && <ErrorText message={describeError(resend.error)} />}
    </>
  );
}
