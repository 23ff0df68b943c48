import type { ReactElement } from 'react';

import { IconAction } from '@components/IconAction';
import { useVoicesQuery } from '@hooks/useReadAloud';
import { useServices } from '@hooks/useServices';
import { chooseVoice } from '@services/readAloud/chooseVoice';
import { getMessage } from '@strings/messages';

export function PronounceButton({
  text,
  language,
}: {
  text: string;
  language: string;
}): ReactElement {
  const { preferences, readAloud } = useServices();
  const { data: voices = [], isPending } = useVoicesQuery();
  const voice = chooseVoice(voices, language, preferences);
  const isUnavailable = !voice && !isPending;
  return (
    <IconAction
      isTonal
      icon={isUnavailable ? 'volume-off' : 'volume-high'}
      label={getMessage(isUnavailable ? 'dictionary.noVoice' : 'dictionary.pronounce', {
        word: text,
      })}
      isDisabled={!voice}
      onPress={() => voice && readAloud.speakSample(text, voice)}
    />
  );
}
