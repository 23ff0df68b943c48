import { useMutation } from '@tanstack/react-query';

import { useSecondsUntil } from '@hooks/useSecondsUntil';
import { useServices } from '@hooks/useServices';
import type { LockRecord } from '@services/lock/appLock';
import { getMessage } from '@strings/messages';

interface CredentialCheck {
  checkCredential(credential: string): void;
  /** True during a check, and during the wait after too many wrong attempts. */
  isDisabled: boolean;
  errorText: string;
}

export function useCredentialCheck(record: LockRecord, onVerified?: () => void): CredentialCheck {
  const { appLock } = useServices();
  const seconds = useSecondsUntil(record.waitUntil);
  const {
    mutate,
    data: isCorrect,
    isError,
    isPending,
    submittedAt,
  } = useMutation({
    mutationFn: appLock.verifyCredential,
    onSuccess: isVerified => isVerified && onVerified?.(),
    gcTime: 0,
  });

  function getErrorText(): string {
    if (seconds > 0) {
      return getMessage('lock.wait', { seconds });
    }
    if (isCorrect === false && submittedAt >= record.waitUntil) {
      return getMessage(`lock.${record.kind}.wrong`, { count: record.remainingAttemptCount });
    }
    return isError ? getMessage('common.saveFailed') : '';
  }

  return {
    checkCredential: mutate,
    isDisabled: isPending || seconds > 0,
    errorText: getErrorText(),
  };
}
