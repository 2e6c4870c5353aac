import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { shareDriveExport } from './shareDriveExport';

function createFixture() {
  const file = { appendText: jest.fn(), shareFile: jest.fn(), deleteFile: jest.fn() };
  const controller = new AbortController();
  const runExport = () =>
    shareDriveExport(
      { clock: createFakeClock(), fileExporter: { createFile: () => file } },
      {
        drive: { startedAt: 0, sampleCount: 1 },
        format: 'csv',
        readChunks: async () => [{ sampleCount: 1, columns: { rpm: [900] } }],
        onProgress: jest.fn(),
        signal: controller.signal,
      },
    );
  return { file, controller, runExport };
}

describe('shareDriveExport', () => {
  it('keeps a shared file for the receiving app', async () => {
    const { file, runExport } = createFixture();

    await runExport();

    expect(file.shareFile).toHaveBeenCalledTimes(1);
    expect(file.deleteFile).not.toHaveBeenCalled();
  });

  it('deletes a cancelled export instead of sharing it', async () => {
    const { file, controller, runExport } = createFixture();
    file.appendText.mockImplementation(() => controller.abort());

    await runExport();

    expect(file.shareFile).not.toHaveBeenCalled();
    expect(file.deleteFile).toHaveBeenCalledTimes(1);
  });

  it('deletes the partial file when a write fails', async () => {
    const { file, runExport } = createFixture();
    file.appendText.mockImplementation(() => {
      throw new Error('Disk full');
    });

    await expect(runExport()).rejects.toThrow('Disk full');
    expect(file.deleteFile).toHaveBeenCalledTimes(1);
  });
});
