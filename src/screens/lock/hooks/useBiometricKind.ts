import { useQuery } from '@tanstack/react-query';

import { useServices } from '@hooks/useServices';
import type { BiometricKind } from '@platform/security';

/** Returns null while it loads, and on a phone without biometric hardware or enrolment. */
export function useBiometricKind(): BiometricKind | null {
  const { biometrics } = useServices();
  const query = useQuery({
    queryKey: ['biometricKind'],
    queryFn: biometrics.getAvailableKind,
    staleTime: 0,
  });
  return query.data ?? null;
}
