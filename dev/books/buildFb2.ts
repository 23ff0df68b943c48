interface Fb2Options {
  /** The elements inside `title-info`. */
  titleInfo?: string;
  body: string;
  notes?: string;
  imagesById?: Record<string, Uint8Array>;
  /** Only declared. The caller encodes the result. */
  encoding?: string;
}

export function buildFb2({
  titleInfo = '<book-title>Test Book</book-title>',
  body,
  notes,
  imagesById = {},
  encoding = 'utf-8',
}: Fb2Options): string {
  const binaries = Object.entries(imagesById).map(
    ([id, bytes]) =>
      `<binary id="${id}" content-type="image/png">${Buffer.from(bytes).toString('base64')}</binary>`,
  );
  return `<?xml version="1.0" encoding="${encoding}"?>
<FictionBook xmlns="http://www.gribuser.ru/xml/fictionbook/2.0" xmlns:l="http://www.w3.org/1999/xlink">
<description><title-info>${titleInfo}</title-info></description>
<body>${body}</body>
${notes ? `<body name="notes">${notes}</body>` : ''}
${binaries.join('\n')}
</FictionBook>`;
}
