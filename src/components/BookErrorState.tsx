import type { ReactElement } from 'react';

import { getBookOpenErrorCode } from '@formats/bookOpenError';
import { getMessage } from '@strings/messages';

import { ErrorState } from './ErrorState';

interface BookErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function BookErrorState({ error, onRetry }: BookErrorStateProps): ReactElement {
  const code = getBookOpenErrorCode(error);
  return (
    <ErrorState
      title={getMessage(`bookErrors.${code}.title`)}
      message={getMessage(`bookErrors.${code}.detail`)}
      onRetry={onRetry}
    />
  );
}
