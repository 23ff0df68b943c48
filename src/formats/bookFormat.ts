export type BookFormat = 'epub';
