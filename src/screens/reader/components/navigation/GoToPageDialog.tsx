import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { FormField } from '@components/FormField';
import { getMessage } from '@strings/messages';

import { usePageNavigation } from '../../hooks/usePageNavigation';
import { useReader } from '../../hooks/useReader';

export function GoToPageDialog(): ReactElement {
  const { closePanel } = useReader();
  const { pageIndex, pageCount, jumpToPage } = usePageNavigation();
  const rangeMessage = getMessage('reader.goToPage.invalid', { total: pageCount });
  const pageNumberSchema = z.int(rangeMessage).min(1, rangeMessage).max(pageCount, rangeMessage);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ pageNumber: z.string().transform(Number).pipe(pageNumberSchema) }),
    ),
    defaultValues: { pageNumber: '' },
  });
  const submitPage = handleSubmit(({ pageNumber }) => {
    jumpToPage(pageNumber - 1);
    closePanel();
  });

  return (
    <Dialog
      title={getMessage('reader.goToPage.title')}
      onDismiss={closePanel}
      actions={
        <>
          <Button label={getMessage('common.cancel')} onPress={closePanel} />
          <Button
            variant="filled"
            label={getMessage('reader.goToPage.submit')}
            onPress={submitPage}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="pageNumber"
        label={getMessage('reader.goToPage.field')}
        hint={getMessage('reader.goToPage.hint', { number: pageIndex + 1, total: pageCount })}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => submitPage()}
      />
    </Dialog>
  );
}
