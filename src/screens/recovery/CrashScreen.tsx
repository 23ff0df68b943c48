import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '@components/ErrorState';
import { ScreenSurface } from '@components/Screen';
import { getMessage } from '@strings/messages';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScreenSurface>
      <ErrorState
        title={getMessage('recovery.crashTitle')}
        message={getMessage('recovery.crashMessage')}
        onRetry={resetErrorBoundary}
      />
    </ScreenSurface>
  );
}
