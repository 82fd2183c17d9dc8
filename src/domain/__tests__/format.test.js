import {
  formatCount,
  formatDate,
  formatFileSize,
  formatMegabytes,
} from '../format';

test.each([
  [0, '0 words'],
  [1, '1 word'],
  [2, '2 words'],
])('formatCount formats %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'word')).toBe(expectedText);
});

test.each([
  [0, '0.0'],
  [12360000, '12.4'],
])('formatMegabytes formats %i bytes as "%s"', (bytes, expectedText) => {
  expect(formatMegabytes(bytes)).toBe(expectedText);
});

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999000, '999 KB'],
  [999001, '1.0 MB'],
  [24500000, '24.5 MB'],
])('formatFileSize formats %i bytes as "%s"', (bytes, expectedText) => {
  expect(formatFileSize(bytes)).toBe(expectedText);
});

test('formatDate uses the local date and the month name', () => {
  expect(formatDate(new Date(2027, 0, 9, 23, 59).toISOString())).toBe(
    '9 January 2027',
  );
});
