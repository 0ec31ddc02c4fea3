import { formatByteSize } from './formatByteSize';

test.each([
  [0, '1 MB'],
  [611_200_000, '612 MB'],
  [999_000_001, '1 GB'],
  [4_420_000_000, '4.5 GB'],
])('formats %d bytes as %s, rounding up', (byteSize, expectedText) => {
  expect(formatByteSize(byteSize)).toBe(expectedText);
});
