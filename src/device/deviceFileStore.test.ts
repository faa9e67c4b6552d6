import { File } from 'expo-file-system';
import { copyAsync, getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { DiskFullError } from '@/interfaces/FileStore';

import { deviceFileStore } from './deviceFileStore';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-file-system', () => ({
  // On Android this figure includes the blocks that only the system may use.
  Paths: { document: 'file:///files', availableDiskSpace: 128_000_000 },
  File: class {
    parentDirectory = { create() {} };
    constructor(...segments) {
      this.uri = segments.join('/');
    }
  },
}));
jest.mock('expo-file-system/legacy', () => ({
  copyAsync: jest.fn(),
  getFreeDiskStorageAsync: jest.fn(),
}));

const PICKED_FILE = { kind: 'file', name: 'a.stl', sizeBytes: 134, uri: 'content://provider/1' };

function copyPickedFile(nativeCopy) {
  File.prototype.copy = nativeCopy;
  return deviceFileStore.copyPickedFile(PICKED_FILE, 'staging/a');
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

it('copies a content URI again as a stream when the first copy is empty', async () => {
  await copyPickedFile(async (destination) => (destination.size = 0));

  expect(copyAsync).toHaveBeenCalledWith({ from: PICKED_FILE.uri, to: 'file:///files/staging/a' });
});

it('copies a content URI once when the copy has content', async () => {
  await copyPickedFile(async (destination) => (destination.size = 134));

  expect(copyAsync).not.toHaveBeenCalled();
});

it('reports a failed write as DiskFullError when only reserved blocks are free', async () => {
  getFreeDiskStorageAsync.mockResolvedValue(0);

  await expect(copyPickedFile(() => Promise.reject(new Error()))).rejects.toThrow(DiskFullError);
});

it('keeps the error of a failed write when there is free space', async () => {
  getFreeDiskStorageAsync.mockResolvedValue(100_000_000);

  await expect(copyPickedFile(() => Promise.reject(new Error('EIO')))).rejects.toThrow('EIO');
});

it.each([
  ['ios', 1_000_000, 128_000_000],
  ['ios', 500_000_000, 500_000_000],
  ['android', 1_000_000, 1_000_000],
] as const)(
  'on %s, reads %d bytes from getFreeDiskStorageAsync as %d',
  async (os, reportedBytes, expected) => {
    jest.replaceProperty(Platform, 'OS', os);
    getFreeDiskStorageAsync.mockResolvedValue(reportedBytes);

    expect(await deviceFileStore.getFreeBytes()).toBe(expected);
  },
);
