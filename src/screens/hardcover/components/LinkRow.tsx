import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { IconAction } from '@components/IconAction';
import { ListRow } from '@components/ListRow';
import type { HardcoverLink } from '@database/queries/hardcoverLinks';
import { useServices } from '@hooks/useServices';
import { isLinkPending } from '@services/hardcover/sendReadingState';
import { getMessage } from '@strings/messages';

function describeLink(link: HardcoverLink): string {
  if (isLinkPending(link)) {
    return getMessage('hardcover.pending');
  }
  return link.refusal
    ? getMessage('hardcover.refused', { reason: link.refusal })
    : getMessage('hardcover.upToDate');
}

export function LinkRow({ link }: { link: HardcoverLink }): ReactElement {
  const { mutate: unlinkBook } = useMutation({ mutationFn: useServices().hardcover.unlinkBook });
  return (
    <ListRow icon="link-variant" title={link.title} description={describeLink(link)}>
      <IconAction
        icon="link-variant-off"
        label={getMessage('hardcover.unlink', { title: link.title })}
        onPress={() => unlinkBook(link.bookId)}
      />
    </ListRow>
  );
}
