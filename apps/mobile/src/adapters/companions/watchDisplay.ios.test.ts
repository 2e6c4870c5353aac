import { getReachability, sendMessage, watchEvents } from 'react-native-watch-connectivity';

import { createSnapshot } from '../../../test/companions/createSnapshot';
import { createWatchDisplay } from './watchDisplay';

jest.mock('react-native-watch-connectivity', () => ({
  getReachability: jest.fn(),
  sendMessage: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}));

const SEND_ERROR = new Error('Payload could not be delivered.');

beforeEach(() => {
  getReachability.mockReset().mockResolvedValue(true);
  sendMessage.mockReset().mockImplementation((_message, onReply) => onReply({}));
});

it('sends the payload as one JSON string', async () => {
  await createWatchDisplay().showSnapshot(createSnapshot({ recentSignalIds: ['signal-1'] }));

  const [message] = sendMessage.mock.lastCall;
  expect(JSON.parse(message.payload)).toMatchObject({
    signalIds: ['signal-1'],
    primaryTile: { text: '104' },
  });
});

it('sends nothing while the watch app is unreachable', async () => {
  getReachability.mockResolvedValue(false);

  await createWatchDisplay().showSnapshot(createSnapshot());

  expect(sendMessage).not.toHaveBeenCalled();
});

describe('a failed send', () => {
  beforeEach(() => {
    sendMessage.mockImplementation((_message, _onReply, onError) => setTimeout(onError, 0, SEND_ERROR));
  });

  it('rejects while the watch app is reachable', async () => {
    await expect(createWatchDisplay().showSnapshot(createSnapshot())).rejects.toBe(SEND_ERROR);
  });

  it('is no error when the watch app has just closed', async () => {
    getReachability.mockResolvedValueOnce(true).mockResolvedValueOnce(false);

    await expect(createWatchDisplay().showSnapshot(createSnapshot())).resolves.toBeUndefined();
  });
});

it('treats a message from the watch as a request for a snapshot', () => {
  const listener = jest.fn();
  createWatchDisplay().subscribeToRequests(listener);

  const [, emitMessage] = watchEvents.addListener.mock.calls.find(([eventName]) => eventName === 'message');
  emitMessage({ request: 'payload' }, null);

  expect(listener).toHaveBeenCalledTimes(1);
});
