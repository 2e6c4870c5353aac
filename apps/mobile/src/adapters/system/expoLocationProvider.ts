import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createEventChannel } from '../../services/eventChannel';
import type { LocationAccess, LocationFix, LocationProvider } from '../../services/locationProvider';

const TASK_NAME = 'record-route';
const KMH_PER_METRE_PER_SECOND = 3.6;

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.OtherNavigation,
  timeInterval: 1_000,
  distanceInterval: 0,
  // The native default is true, and paused updates do not resume in the background.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, Android needs no background location permission.
  foregroundService: {
    notificationTitle: 'Recording your route',
    notificationBody: 'GPS stays on until you stop recording.',
  },
};

/** iOS reports an unknown speed as a negative one. */
function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const { latitude, longitude, accuracy, speed } = coords;
  return {
    lat: latitude,
    lon: longitude,
    accuracyMetres: accuracy,
    speedKmh: speed === null || speed < 0 ? null : speed * KMH_PER_METRE_PER_SECOND,
    measuredAt: timestamp,
  };
}

/** iOS marks an invalid coordinate with a negative accuracy. */
function isValidLocation({ coords }: Location.LocationObject): boolean {
  return coords.accuracy === null || coords.accuracy >= 0;
}

async function getAccess(): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** Call it while the entry module loads: expo-task-manager requires the task to be defined by then. */
export function createExpoLocationProvider(): LocationProvider {
  const fixes = createEventChannel<LocationFix>();

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) => {
    // An error means that there is no position at present, which the app shows as searching.
    const locations = error ? [] : data.locations;
    for (const location of locations.filter(isValidLocation)) fixes.emitEvent(toLocationFix(location));
    return Promise.resolve();
  });

  return {
    getAccess,
    async requestAccess() {
      await Location.requestForegroundPermissionsAsync();
      const access = await getAccess();
      return access === 'undetermined' ? 'denied' : access;
    },
    startUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS),
    async stopUpdates() {
      // Stopping a task that is not registered rejects.
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
    subscribeToFixes: fixes.subscribe,
  };
}
