import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { fileService } from '../../apps/mobile/src/device/files';

// react-native-share throws at import without its native module.
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);
const WORKBOOK = { name: 'Πάρος_2027-07-01.xlsx', mimeType: 'application/test', bytes: BYTES };

function stubPicker() {
  const file = new File(Paths.document, 'backup.json');
  file.create({ overwrite: true });
  file.write(BYTES);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
  return file;
}

const getSharedFile = () => new File(Share.open.mock.lastCall[0].url);

test('shares a file from the cache, and does not fail on cancel', async () => {
  await fileService.shareFile(WORKBOOK);
  expect(Share.open).toHaveBeenLastCalledWith({
    url: `${Paths.cache.uri}shared/${encodeURIComponent(WORKBOOK.name)}`,
    type: 'application/test',
    failOnCancel: false,
  });
  expect(await getSharedFile().bytes()).toEqual(BYTES);
});

test('a second export on the same day replaces the first', async () => {
  await fileService.shareFile(WORKBOOK);
  await fileService.shareFile({ ...WORKBOOK, bytes: new Uint8Array([9]) });
  expect(await getSharedFile().bytes()).toEqual(new Uint8Array([9]));
});

test('deleteSharedFiles empties the cache, and can run again', async () => {
  await fileService.shareFile(WORKBOOK);
  fileService.deleteSharedFiles();
  fileService.deleteSharedFiles();
  expect(new Directory(Paths.cache).list()).toEqual([]);
});

test('reads a picked file of exactly the size limit', async () => {
  stubPicker();
  expect(await fileService.pickFile(3)).toEqual({ status: 'picked', bytes: BYTES });
});

test('does not read a picked file over the size limit', async () => {
  const readBytes = jest.spyOn(stubPicker(), 'bytes');
  expect(await fileService.pickFile(2)).toEqual({ status: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test("deletes the picker's copy on iOS, and keeps the user's document on Android", async () => {
  const file = stubPicker();
  await fileService.pickFile(3);
  expect(file.exists).toBe(Platform.OS === 'android');
});

test('reports a dismissed picker as cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });
  expect(await fileService.pickFile(3)).toEqual({ status: 'cancelled' });
});
