/** The 40-character names of the screenshot variants that have `hasLongContent`. */
export const LONG_DRIVE_NAME = 'Second qualifying run with the new turbo';
export const LONG_VEHICLE_NAME = 'Nissan Silvia S15 Spec-R Aero, track car';
