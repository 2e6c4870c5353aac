export const VEHICLE_UNAVAILABLE_TEXT = {
  title: 'Vehicle not available',
  description: 'It was deleted, or this account no longer has access to it.',
};
