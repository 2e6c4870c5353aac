import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getErrorAdvice, isFieldError } from './describeRequestError';

interface RequestErrorNoticeProps {
  title: string;
  error: Error | null;
  /** An error about this field is shown beside the field instead. */
  excludedField?: string;
  onRetry?: () => void;
}

export function RequestErrorNotice({
  title,
  error,
  excludedField,
  onRetry,
}: RequestErrorNoticeProps): ReactNode {
  const isHidden = error === null || (excludedField !== undefined && isFieldError(error, excludedField));
  useAnnouncement(isHidden ? undefined : title);
  if (isHidden) return null;
  return (
    <Notice
      icon={CloudAlert}
      tone="danger"
      title={title}
      message={getErrorAdvice(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
