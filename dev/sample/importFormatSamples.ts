import type { Services } from '@services/createServices';
import { TEMPORARY_DIRECTORY } from '@services/storage/paths';

import { buildSampleComic } from './sampleComic';
import { buildFb2 } from '../books/buildFb2';
import { buildKf8, buildMobi6 } from '../books/buildKindleBook';

const AUTHOR_RECORD_TYPE = 100;

const PLAIN_TEXT = `Title: The Ferry
Author: Owen Pryce

CHAPTER I. Low Water

The ferry did not run at low water, and everybody in the village knew it
except the timetable. Twice a day somebody stood at the end of the slip
with a suitcase, looking at half a mile of shining mud.

The ferryman kept a rhyme for them, painted on the door of his hut:

    When the heron stands to the knee,
    Sit down, and have your tea.
    When the heron takes to the air,
    Stand up, and find your fare.

CHAPTER II. High Water

It came in faster than a man could walk, and without any noise. By the
time the tea was drunk the boat had lifted, turned to face the sea, and
begun tugging at its rope like a dog that has heard the gate.
`;

const MARKDOWN = `---
title: Notes on Tea
author: Hana Mori
---

# Water

Most bad tea is good tea that was *scalded*. Let the kettle stand before you pour.

| Tea | Water | Time |
| --- | ---: | ---: |
| Sencha | 70 °C | 1 min |
| Oolong | 90 °C | 3 min |
| Assam | 100 °C | 4 min |

# Leaf

1. Warm the pot.
2. Weigh the leaf.
3. Pour off **every** drop, or the second cup is bitter.

\`\`\`
grams = millilitres / 60
\`\`\`

> If in doubt, go back to the [water](#water).
`;

const FICTION_BOOK = buildFb2({
  titleInfo: `<author><first-name>Vera</first-name><last-name>Lind</last-name></author>
<book-title>Birch Songs</book-title><lang>en</lang>`,
  body: `<section><title><p>Thaw</p></title>
<epigraph><p>The river remembers first.</p><text-author>A northern saying</text-author></epigraph>
<poem><stanza><v>All night the roof let go its snow,</v><v>a sackful at a time.</v>
<v>By dawn the birch sap<a l:href="#sap" type="note">1</a> starts to flow</v>
<v>and something starts to climb.</v></stanza></poem></section>`,
  notes: '<section id="sap"><p>It is tapped in April, and drunk the same day.</p></section>',
});

const MOBI_HTML = `<html><body><h2>The Clockmaker's Cat</h2>
<p>The cat slept in the case of the tallest clock, and had learned to leave it at one minute to the
hour. The clockmaker set all the others by her.</p>
<p>When she grew old and slow, so did the town, and nobody was ever late again.</p></body></html>`;

const KF8_CHAPTER = {
  title: 'Salt',
  body: `<h2>Salt</h2><p>The road was white for nine days. We steered by the bones of earlier
caravans, which my uncle said was the only kind of advice he trusted.</p>
<p>On the tenth morning there was a bird.</p>`,
};

/** One short book in each format other than EPUB. */
export async function importFormatSamples({ fileSystem, importer }: Services): Promise<void> {
  const contentsByName = {
    'ferry.txt': PLAIN_TEXT,
    'tea.md': MARKDOWN,
    'birch.fb2': FICTION_BOOK,
    'cat.mobi': buildMobi6(MOBI_HTML, {
      title: "The Clockmaker's Cat",
      exth: [[AUTHOR_RECORD_TYPE, 'Emil Roth']],
    }),
    'salt.azw3': buildKf8([KF8_CHAPTER], {
      title: 'The White Road',
      exth: [[AUTHOR_RECORD_TYPE, 'Amara Diallo']],
    }),
    'boat.cbz': await buildSampleComic(),
  };
  for (const [name, content] of Object.entries(contentsByName)) {
    const path = `${TEMPORARY_DIRECTORY}/${name}`;
    await fileSystem.writeFile(path, content);
    await importer.importSingleFile({ uri: fileSystem.getUri(path), name });
  }
}
