import { Directory } from 'expo-file-system';

import { deviceFilePicker } from './deviceFilePicker';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => ({ Directory: class {} }));

const TREE_URI = 'content://com.android.externalstorage.documents/tree/primary%3ACBCT';

function pickDirectory(properties: object) {
  Directory.pickDirectoryAsync = async () => Object.assign(new Directory(), properties);
  return deviceFilePicker.pickDirectory();
}

it('omits the storage volume from the name of a top-level Android directory', async () => {
  const directory = await pickDirectory({ uri: TREE_URI, name: 'primary:CBCT' });

  expect(directory.name).toBe('CBCT');
});

it('keeps a colon in the name of an iOS directory', async () => {
  const directory = await pickDirectory({ uri: 'file:///scans/CT%2010:30/', name: 'CT 10:30' });

  expect(directory.name).toBe('CT 10:30');
});

it('yields to the event loop while it reads the sizes of many files', async () => {
  const files = Array(100).fill({ uri: `${TREE_URI}/document/1`, name: 'a.dcm', size: 1 });
  const directory = await pickDirectory({ uri: TREE_URI, name: 'CBCT', list: () => files });
  const handleTimeout = jest.fn();
  setTimeout(handleTimeout, 0);

  expect(await directory.listEntries()).toHaveLength(100);
  expect(handleTimeout).toHaveBeenCalled();
});

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'returns null when the directory picker rejects with %s',
  async (code) => {
    Directory.pickDirectoryAsync = () => Promise.reject(Object.assign(new Error(), { code }));

    expect(await deviceFilePicker.pickDirectory()).toBeNull();
  },
);
