import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSmartShelvesQuery } from '@hooks/useShelves';
import { getRuleCriteria } from '@services/library/smartShelves';
import { getMessage } from '@strings/messages';

import { ShelfList } from '../ShelfList';
import { ShelfRow } from '../ShelfRow';

export function SmartShelvesTab(): ReactElement {
  const navigation = useNavigation();
  return (
    <ShelfList
      query={useSmartShelvesQuery()}
      emptyState={{
        icon: 'auto-fix',
        title: getMessage('shelves.smart.emptyTitle'),
        message: getMessage('shelves.smart.emptyMessage'),
      }}
      createLabel={getMessage('shelves.smart.new')}
      onCreate={() => navigation.navigate('SmartShelfEditor', {})}
      renderShelf={({ id, name, rule }) => (
        <ShelfRow
          key={id}
          name={name}
          criteria={getRuleCriteria(rule)}
          shelf={{ type: 'smart', shelfId: id }}
        />
      )}
    />
  );
}
