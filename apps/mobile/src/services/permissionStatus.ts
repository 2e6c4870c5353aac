/** `undetermined`: a request shows the system prompt. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
