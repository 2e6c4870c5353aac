import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoFileExporter } from './expoFileExporter';

const mockFile = { uri: 'file:///cache/exports/drive.csv', create: jest.fn(), write: jest.fn() };

jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const createFile = () => createExpoFileExporter().createFile('drive.csv', 'text/csv');

describe('createExpoFileExporter', () => {
  it('replaces an earlier export in the cache directory', () => {
    createFile();

    expect(File).toHaveBeenLastCalledWith('file:///cache', 'exports', 'drive.csv');
    expect(mockFile.create).toHaveBeenLastCalledWith({ intermediates: true, overwrite: true });
  });

  it('appends instead of overwriting', () => {
    createFile().appendText('t_ms\n');

    expect(mockFile.write).toHaveBeenLastCalledWith('t_ms\n', { append: true });
  });

  it('shares the file with its MIME type', async () => {
    await createFile().shareFile();

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/drive.csv', {
      mimeType: 'text/csv',
      dialogTitle: 'drive.csv',
    });
  });
});
