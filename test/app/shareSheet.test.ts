import './mockNativeModules';
import { readFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { shareSheet } from '../../src/services/phone/shareSheet';

const CSV_FILE = { name: 'Alps.csv', mime: 'text/csv', bytes: Buffer.from('Käse,4.80') };

test('shareText treats cancellation as success', async () => {
  await shareSheet.shareText('Join us');
  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Join us', failOnCancel: false });
});

test('shareFile shares a cache file that holds the bytes', async () => {
  await shareSheet.shareFile(CSV_FILE);
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/Alps.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
  expect(await readFile('/cache/Alps.csv')).toBe('Käse,4.80');
});

test.each([
  ['../Alps 26/27.csv', 'file:///cache/..-Alps%2026-27.csv'],
  ['Zürich #1?.csv', 'file:///cache/Z%C3%BCrich%20-1-.csv'],
])('shareFile converts the name %s to the URL %s', async (name, url) => {
  await shareSheet.shareFile({ ...CSV_FILE, name });
  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ url }));
});
