export const editor = {
  save: 'Save',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you changed here hasn’t been saved.',
  discard: 'Discard',
};
