/** The payload of a notification at Bluetooth's default MTU. */
const NOTIFICATION_BYTE_COUNT = 20;

/** Returns `bytes` in pieces of at most 20. */
export function splitIntoNotifications(bytes: Uint8Array): Uint8Array[] {
  const notifications: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += NOTIFICATION_BYTE_COUNT) {
    notifications.push(bytes.subarray(offset, offset + NOTIFICATION_BYTE_COUNT));
  }
  return notifications;
}

/**
 * Returns a function that buffers a serial stream and emits only full notifications, as a UART bridge does.
 * The stream starts inside a frame, so frames span notifications.
 */
export function createNotificationStream(
  emitNotification: (bytes: Uint8Array) => void,
): (bytes: Uint8Array) => void {
  const bufferedBytes = [0, 0];
  return (bytes) => {
    bufferedBytes.push(...bytes);
    while (bufferedBytes.length >= NOTIFICATION_BYTE_COUNT) {
      emitNotification(new Uint8Array(bufferedBytes.splice(0, NOTIFICATION_BYTE_COUNT)));
    }
  };
}
