import { createRemoteChunkReader } from './remoteChunkReader';

it('splits a long range into requests of 30 chunks', async () => {
  const fetchChunks = jest.fn().mockResolvedValue({ chunks: [] });

  await createRemoteChunkReader(fetchChunks)(5, 31);

  expect(fetchChunks.mock.calls).toEqual([
    [{ firstChunkIndex: 5, chunkCount: 30 }],
    [{ firstChunkIndex: 35, chunkCount: 1 }],
  ]);
});

it('returns null for a chunk beyond the end of the drive', async () => {
  const chunk = { sampleCount: 1, columns: { rpm: [900] } };
  const readChunks = createRemoteChunkReader(() => Promise.resolve({ chunks: [chunk] }));

  expect(await readChunks(0, 2)).toEqual([chunk, null]);
});
