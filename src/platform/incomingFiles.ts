import type { ExternalFile } from './documentPicker';
import type { Unsubscribe } from './system';

/** The files stay readable until the promise settles. A share of only text or a link has none. */
type FileReceiver = (files: ExternalFile[]) => Promise<void>;

/** Files that other apps hand over with Share or Open with. */
export interface IncomingFiles {
  /** Files that arrive without a receiver, as at a cold start, wait for the next one. */
  setReceiver(receiveFiles: FileReceiver): Unsubscribe;
}

interface IncomingFileQueue extends IncomingFiles {
  /** Resolves once a receiver has finished with `files`. */
  deliverFiles(files: ExternalFile[]): Promise<void>;
}

export function createIncomingFileQueue(): IncomingFileQueue {
  const pendingDeliveries: ((receiveFiles: FileReceiver) => void)[] = [];
  let receiver: FileReceiver | null = null;
  return {
    setReceiver(receiveFiles) {
      receiver = receiveFiles;
      pendingDeliveries.splice(0).forEach(deliverTo => deliverTo(receiveFiles));
      return () => {
        receiver = null;
      };
    },
    async deliverFiles(files) {
      const receiveFiles =
        receiver ?? (await new Promise<FileReceiver>(resolve => pendingDeliveries.push(resolve)));
      await receiveFiles(files);
    },
  };
}
