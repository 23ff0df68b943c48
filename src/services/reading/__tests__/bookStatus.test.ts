import { getStatusForProgress } from '../bookStatus';

it.each([
  ['unread', 0, 'unread'],
  ['unread', 0.01, 'reading'],
  ['reading', 0.979, 'reading'],
  ['reading', 0.98, 'finished'],
  ['finished', 0.5, 'finished'],
  ['abandoned', 0.5, 'reading'],
])('changes status %s at progress %d to %s', (status, progress, expectedStatus) => {
  expect(getStatusForProgress(status, progress)).toBe(expectedStatus);
});
