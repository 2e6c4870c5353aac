import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@engine-telemetry/core/api/authEndpoints';
import { useMutation } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router/react-navigation';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ErrorMessage } from '../../../ui/ErrorMessage';
import { TextButton } from '../../../ui/TextButton';
import { useShowToast } from '../../../ui/Toast';
import { finishSignIn } from '../accountNavigation';
import { isFieldError } from '../describeRequestError';
import { RequestErrorNotice } from '../RequestErrorNotice';
import { AccountFormScreen } from './AccountFormScreen';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeStepProps {
  title: string;
  email: string;
  confirmCode: (code: string) => Promise<void>;
  resendCode: () => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ title, email, confirmCode, resendCode, onBack }: CodeStepProps): ReactNode {
  const showToast = useShowToast();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const confirmation = useMutation({
    mutationFn: confirmCode,
    onError(error) {
      if (isFieldError(error, 'code')) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: resendCode,
    onSuccess() {
      confirmation.reset();
      setCode('');
      setResendCount(resendCount + 1);
      showToast({ message: 'New code sent', icon: MailCheck });
    },
  });

  // Back returns to the filled-in form. The screen closes from an effect, after this guard is lifted.
  usePreventRemove(!confirmation.isSuccess, () => {
    if (!confirmation.isPending) onBack();
  });
  useEffect(() => {
    if (confirmation.isSuccess) finishSignIn();
  }, [confirmation.isSuccess]);

  function changeCode(nextCode: string): void {
    if (confirmation.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) confirmation.mutate(nextCode);
    else confirmation.reset();
  }

  const codeError = isFieldError(confirmation.error, 'code') ? confirmation.error : null;
  return (
    <AccountFormScreen
      title={title}
      icon={MailCheck}
      heading="Check your e-mail"
      message={`Enter the ${CODE_LENGTH}-digit code for ${email}.\nIt works for ${CODE_LIFETIME_MINUTES} minutes.`}
      links={
        <>
          <ResendCodeButton key={resendCount} isSending={resend.isPending} onPress={() => resend.mutate()} />
          <TextButton label="Change e-mail" disabled={confirmation.isPending} onPress={onBack} />
        </>
      }
    >
      <CodeInput code={code} hasError={codeError !== null} onChangeCode={changeCode} />
      {codeError === null ? (
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          No e-mail? Look in your spam folder.
        </AppText>
      ) : (
        <ErrorMessage message={codeError.message} />
      )}
      <RequestErrorNotice
        title="Can't check the code right now"
        error={confirmation.error}
        excludedField="code"
      />
      <RequestErrorNotice title="Can't send a code right now" error={resend.error} />
      <Button
        label="Confirm"
        disabled={code.length < CODE_LENGTH}
        isLoading={confirmation.isPending || confirmation.isSuccess}
        onPress={() => confirmation.mutate(code)}
      />
    </AccountFormScreen>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
