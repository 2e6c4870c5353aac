/** Functions of the operating system's own user interface. */
export interface SystemUi {
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  copyText: (text: string) => Promise<void>;
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<void>;
  /** Applies to what the system draws for the app, such as scroll indicators and text selection menus. */
  setAppearance: (appearance: 'dark' | 'light' | 'system') => void;
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
}
