import { getNextScanSource } from './allowance';

test.each([
  { passActive: true, freeScansLeft: 3, packScansLeft: 10, expected: 'pass' },
  { passActive: true, freeScansLeft: 0, packScansLeft: 0, expected: 'pass' },
  { passActive: false, freeScansLeft: 1, packScansLeft: 10, expected: 'free' },
  { passActive: false, freeScansLeft: 0, packScansLeft: 1, expected: 'pack' },
  { passActive: false, freeScansLeft: 0, packScansLeft: 0, expected: null },
])(
  'pass $passActive, $freeScansLeft free and $packScansLeft pack scans give $expected',
  ({ passActive, expected, ...user }) => {
    expect(getNextScanSource({ passActive }, user)).toBe(expected);
  },
);
