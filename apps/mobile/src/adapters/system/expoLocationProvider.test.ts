import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createExpoLocationProvider } from './expoLocationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { OtherNavigation: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const COORDS = { latitude: 52.5, longitude: -1.1, accuracy: 4, speed: 10 };

async function runTask(taskBody) {
  const fixes = [];
  createExpoLocationProvider().subscribeToFixes((fix) => fixes.push(fix));
  const [, executeTask] = defineTask.mock.lastCall;
  await executeTask({ error: null, ...taskBody });
  return fixes;
}

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

it('emits each location of a batch with its own timestamp', async () => {
  const locations = [1_000, 2_000].map((timestamp) => ({ coords: COORDS, timestamp }));

  expect(await runTask({ data: { locations } })).toEqual([
    { lat: 52.5, lon: -1.1, accuracyMetres: 4, speedKmh: 36, measuredAt: 1_000 },
    { lat: 52.5, lon: -1.1, accuracyMetres: 4, speedKmh: 36, measuredAt: 2_000 },
  ]);
});

it('reads a negative speed as unknown', async () => {
  const locations = [{ coords: { ...COORDS, speed: -1 }, timestamp: 0 }];

  expect(await runTask({ data: { locations } })).toMatchObject([{ speedKmh: null }]);
});

it('drops a location with a negative accuracy', async () => {
  const locations = [{ coords: { ...COORDS, accuracy: -1 }, timestamp: 0 }];

  expect(await runTask({ data: { locations } })).toEqual([]);
});

it('emits nothing for a task error', async () => {
  expect(await runTask({ data: null, error: { code: 0, message: 'kCLErrorDomain' } })).toEqual([]);
});

it.each([
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
  ['granted', { granted: true, ios: { accuracy: 'full' } }],
  ['granted', { granted: true, android: { accuracy: 'fine' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
])('reports %s for %j', async (expectedAccess, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await createExpoLocationProvider().getAccess()).toBe(expectedAccess);
});

it('reports that location services are off rather than a denied permission', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await createExpoLocationProvider().getAccess()).toBe('servicesOff');
});

it('reports a declined prompt as denied even when Android could ask again', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await createExpoLocationProvider().requestAccess()).toBe('denied');
});

it('starts the defined task with the options that keep it running in the background', async () => {
  await createExpoLocationProvider().startUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    defineTask.mock.lastCall[0],
    expect.objectContaining({ pausesUpdatesAutomatically: false, foregroundService: expect.any(Object) }),
  );
});

it.each([
  { hasStarted: true, expectedCallCount: 1 },
  { hasStarted: false, expectedCallCount: 0 },
])('stops the task only when it has started ($hasStarted)', async ({ hasStarted, expectedCallCount }) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

  await createExpoLocationProvider().stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
});
