export const quoteCard = {
  title: 'Quote card',
  share: 'Share image',
  fileName: 'Deckle quote',
  sample: 'Aa',
  size: 'Size',
  sizes: { square: 'Square', portrait: 'Portrait', story: 'Story' },
  templates: {
    paper: 'Paper',
    ink: 'Ink',
    bookplate: 'Bookplate',
    dawn: 'Dawn',
    marker: 'Marker',
    noir: 'Noir',
  },
};
