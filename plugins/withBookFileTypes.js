const { withPlugins } = require('expo/config-plugins');

const ZIP_TYPES = ['public.data', 'com.pkware.zip-archive'];

/** A type with `extensions` is unknown to iOS, so the app declares it. */
const FILE_TYPES = [
  { name: 'EPUB book', identifier: 'org.idpf.epub-container', mimeTypes: ['application/epub+zip'] },
  { name: 'PDF document', identifier: 'com.adobe.pdf', mimeTypes: ['application/pdf'] },
  { name: 'Plain text', identifier: 'public.plain-text', mimeTypes: ['text/plain'] },
  {
    // The type of a .fb2.zip file.
    name: 'Zip archive',
    identifier: 'public.zip-archive',
    mimeTypes: ['application/zip', 'application/x-zip-compressed-fb2'],
  },
  {
    name: 'Kindle book',
    identifier: 'com.amazon.mobi8-ebook',
    extensions: ['mobi', 'azw', 'azw3', 'prc'],
    conformsTo: ['public.data'],
    mimeTypes: [
      'application/x-mobipocket-ebook',
      'application/vnd.amazon.ebook',
      'application/vnd.amazon.mobi8-ebook',
      'application/x-mobi8-ebook',
    ],
  },
  {
    name: 'FictionBook',
    identifier: 'org.fictionbook.fb2',
    extensions: ['fb2', 'fbz'],
    conformsTo: ['public.data'],
    mimeTypes: ['application/x-fictionbook+xml', 'application/x-fictionbook'],
  },
  {
    name: 'Markdown',
    identifier: 'net.daringfireball.markdown',
    extensions: ['md', 'markdown'],
    conformsTo: ['public.plain-text'],
    mimeTypes: ['text/markdown', 'text/x-markdown'],
  },
  {
    name: 'CBZ comic',
    identifier: 'public.cbz-archive',
    extensions: ['cbz'],
    conformsTo: ZIP_TYPES,
    mimeTypes: ['application/vnd.comicbook+zip', 'application/x-cbz'],
  },
  {
    name: 'CBR comic',
    identifier: 'public.cbr-archive',
    extensions: ['cbr'],
    conformsTo: ['public.data', 'public.archive'],
    mimeTypes: ['application/vnd.comicbook-rar', 'application/x-cbr'],
  },
];

// Android's file providers report a type that they do not know as application/octet-stream.
const MIME_TYPES = [...FILE_TYPES.flatMap(type => type.mimeTypes), 'application/octet-stream'];
const MAX_SHARED_FILE_COUNT = 100;

const OPEN_WITH_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: MIME_TYPES.map(mimeType => ({ scheme: 'content', mimeType })),
};

const DOCUMENT_TYPE_KEYS = {
  // iOS then hands over a copy, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: FILE_TYPES.map(({ name, identifier }) => ({
    CFBundleTypeName: name,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: 'Alternate',
    LSItemContentTypes: [identifier],
  })),
  UTImportedTypeDeclarations: FILE_TYPES.filter(type => type.extensions).map(type => ({
    UTTypeIdentifier: type.identifier,
    UTTypeDescription: type.name,
    UTTypeConformsTo: type.conformsTo,
    UTTypeTagSpecification: {
      'public.filename-extension': type.extensions,
      'public.mime-type': type.mimeTypes,
    },
  })),
};

/** Offers the app under Share and Open with for the files that it reads. */
module.exports = function withBookFileTypes(config) {
  config.android.intentFilters = [...(config.android.intentFilters ?? []), OPEN_WITH_FILTER];
  config.ios.infoPlist = { ...config.ios.infoPlist, ...DOCUMENT_TYPE_KEYS };
  const sharingOptions = {
    android: {
      enabled: true,
      singleShareMimeTypes: MIME_TYPES,
      multipleShareMimeTypes: MIME_TYPES,
    },
    ios: {
      enabled: true,
      appGroupId: `group.${config.ios.bundleIdentifier}`,
      activationRule: { supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT },
    },
  };
  return withPlugins(config, [['expo-sharing', sharingOptions]]);
};
