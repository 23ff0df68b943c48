import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { showSnackbar } from '@components/SnackbarHost';
import { useServices } from '@hooks/useServices';
import { getMessage } from '@strings/messages';

/** Imports what arrives by Share or Open with. While it is not mounted, the files wait. */
export function IncomingFileReceiver(): null {
  const navigation = useNavigation();
  const { importer, incomingFiles } = useServices();

  useEffect(
    () =>
      incomingFiles.setReceiver(async files => {
        if (files.length === 0) {
          showSnackbar(getMessage('importing.onlyFiles'));
          return;
        }
        // The library shows the progress and the results.
        navigation.navigate('Home', { screen: 'Library' }, { pop: true });
        await importer.importFiles(files);
      }),
    [importer, incomingFiles, navigation],
  );
  return null;
}
