import type { LocationProblem, RouteStatus } from '../routeTracker';

export const ROUTE_STATUS_TEXT: Record<RouteStatus, { title: string; message: string }> = {
  off: {
    title: 'GPS is off',
    message: 'Record your route to see where on the map each moment of a drive happened.',
  },
  ready: {
    title: 'GPS is ready',
    message: 'It runs only while you record, and carries on with the phone locked.',
  },
  searching: {
    title: 'Searching for GPS',
    message: 'Give the phone a clear view of the sky. Engine data is still being recorded.',
  },
  active: {
    title: 'GPS is following your route',
    message: 'It carries on with the phone locked, until you tap Stop.',
  },
  denied: {
    title: "Location isn't allowed",
    message: "To record your route, allow location for this app in your phone's settings.",
  },
  approximate: {
    title: 'Precise location is off',
    message: "To record your route, turn on precise location for this app in your phone's settings.",
  },
  servicesOff: {
    title: 'Location is off on this phone',
    message: "To record your route, turn on location services in your phone's settings.",
  },
};

export function isLocationProblem(status: RouteStatus): status is LocationProblem {
  return status === 'denied' || status === 'approximate' || status === 'servicesOff';
}
