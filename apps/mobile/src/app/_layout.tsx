import { CrashScreen } from '../features/monitoring/CrashScreen';

export { RootLayout as default } from '../features/navigation/RootLayout';

export const ErrorBoundary = CrashScreen;
export const unstable_settings = { screenErrorBoundary: CrashScreen };
