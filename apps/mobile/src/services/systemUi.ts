/** Functions of the operating system's own user interface. */
export interface SystemUi {
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  copyText: (text: string) => Promise<void>;
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<void>;
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
}
