import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

// The space checks that the adapters decode a URI before they use it as a path.
const containerPath = fs.mkdtempSync(join(tmpdir(), 'deckle container-'));
const documentPath = join(containerPath, 'Documents');
const cachePath = join(containerPath, 'Caches');
[documentPath, cachePath].forEach(path => fs.mkdirSync(path));

export function resetDocumentDirectory() {
  fs.rmSync(documentPath, { recursive: true });
  fs.mkdirSync(documentPath);
}

export function convertUriToPath(uri: string) {
  if (!/^file:\/\/[^ [\]|^]+$/.test(uri)) {
    throw new Error(`URI "${uri}" would be rejected by java.net.URI`);
  }
  return decodeURIComponent(uri.slice('file://'.length));
}

class Entry {
  readonly uri: string;
  protected readonly path: string;

  constructor(uri: string) {
    this.uri = uri;
    this.path = convertUriToPath(uri);
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get size() {
    return fs.statSync(this.path).size;
  }

  get parentDirectory() {
    return new Directory(`${dirname(this.uri)}/`);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  async copy(target: Entry) {
    await fs.promises.copyFile(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }

  async move(target: Entry) {
    if (target.exists) {
      throw new Error(`Destination "${target.uri}" already exists`);
    }
    await fs.promises.rename(this.path, target.path);
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (!idempotent || !this.exists) {
      fs.mkdirSync(this.path, { recursive: intermediates });
    }
  }

  list() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map(entry => {
      const uri = `${this.uri}/${encodeURIComponent(entry.name)}`;
      return entry.isDirectory() ? new Directory(uri) : new File(uri);
    });
  }
}

export class File extends Entry {
  text() {
    return fs.promises.readFile(this.path, 'utf8');
  }

  async bytes() {
    return new Uint8Array(await fs.promises.readFile(this.path));
  }

  write(content: string | Uint8Array, { append = false, encoding = 'utf8' } = {}) {
    fs.writeFileSync(this.path, content, { encoding, flag: append ? 'a' : 'w' });
  }

  open() {
    const bytes = new Uint8Array(fs.readFileSync(this.path));
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.slice(this.offset, this.offset + length);
      },
      close() {},
    };
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  document: new Directory(`file://${encodeURI(documentPath)}/`),
  cache: new Directory(`file://${encodeURI(cachePath)}/`),
  availableDiskSpace: 2 ** 36,
  join: (directory: Directory, name: string) => directory.uri + name,
  info(uri: string) {
    const stats = fs.statSync(convertUriToPath(uri), { throwIfNoEntry: false });
    return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
  },
};
