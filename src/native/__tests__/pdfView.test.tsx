import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { NativePdfView } from '../NativePdfView';

const PROPS = {
  filePath: 'content/books/a b.pdf',
  password: null,
  initialPageIndex: 4,
  isPaged: true,
};
const getNativeProps = () => screen.UNSAFE_getByType('Pdf').props;

it('opens an encoded file URI at a page number that counts from 1', () => {
  render(<NativePdfView {...PROPS} />);
  expect(getNativeProps()).toMatchObject({
    page: 5,
    source: { uri: expect.stringMatching(/^file:\/\/.*a%20b\.pdf$/) },
  });
});

it('keeps the page prop, because a change would reload the document', () => {
  render(<NativePdfView {...PROPS} />);
  screen.rerender(<NativePdfView {...PROPS} initialPageIndex={9} />);
  expect(getNativeProps().page).toBe(5);
});

it('reports a page change as an index', () => {
  const onPageChange = jest.fn();
  render(<NativePdfView {...PROPS} onPageChange={onPageChange} />);
  getNativeProps().onPageChanged(7, 20);
  expect(onPageChange).toHaveBeenCalledWith(6);
});

it('reports a tap in density-independent pixels', () => {
  const onTap = jest.fn();
  render(<NativePdfView {...PROPS} onTap={onTap} />);
  getNativeProps().onPageSingleTap(1, Platform.OS === 'android' ? 100 * PixelRatio.get() : 100, 0);
  expect(onTap).toHaveBeenCalledWith(100);
});
