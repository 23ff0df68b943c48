import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { MOZILLA_REGISTRY_URL } from '@api/languagePacks/packRegistry';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { FormField } from '@components/FormField';
import { usePreferences } from '@hooks/usePreferences';
import { LANGUAGE_PREFERENCES } from '@services/preferences/languagePreferences';
import { getMessage } from '@strings/messages';

const FORM_SCHEMA = z.object({
  registryUrl: z.url({
    protocol: /^https?$/,
    error: getMessage('translation.packs.addressInvalid'),
  }),
});

export function RegistryDialog({ onDismiss }: { onDismiss(): void }): ReactElement {
  const [{ registryUrl }, updatePreferences] = usePreferences(LANGUAGE_PREFERENCES);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(FORM_SCHEMA),
    defaultValues: { registryUrl },
  });
  const submitAddress = handleSubmit(values => {
    updatePreferences(values);
    onDismiss();
  });

  return (
    <Dialog
      title={getMessage('translation.packs.address')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            label={getMessage('translation.packs.useDefault')}
            onPress={() => reset({ registryUrl: MOZILLA_REGISTRY_URL })}
          />
          <Button label={getMessage('common.cancel')} onPress={onDismiss} />
          <Button variant="filled" label={getMessage('editor.save')} onPress={submitAddress} />
        </>
      }
    >
      <FormField
        control={control}
        name="registryUrl"
        label={getMessage('translation.packs.addressField')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Dialog>
  );
}
