import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BookErrorState } from '@components/BookErrorState';
import { BookPasswordDialog } from '@components/BookPasswordDialog';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { getBookOpenErrorCode } from '@formats/bookOpenError';
import { useServices } from '@hooks/useServices';
import { unlockBook } from '@services/publication/unlockBook';

interface OpenFailureProps {
  bookId: string;
  error: unknown;
  onRetry(): void;
}

/** Asks for the book's password if that is what it lacks, and otherwise describes `error`. */
export function OpenFailure({ bookId, error, onRetry }: OpenFailureProps): ReactElement {
  const navigation = useNavigation();
  const services = useServices();

  async function submitPassword(password: string): Promise<boolean> {
    const isAccepted = await unlockBook(bookId, password, services);
    if (isAccepted) {
      onRetry();
    }
    return isAccepted;
  }

  return (
    <Screen>
      <ScreenHeader title="" />
      {getBookOpenErrorCode(error) === 'password-required' ? (
        <BookPasswordDialog onSubmit={submitPassword} onDismiss={() => navigation.goBack()} />
      ) : (
        <BookErrorState error={error} onRetry={onRetry} />
      )}
    </Screen>
  );
}
