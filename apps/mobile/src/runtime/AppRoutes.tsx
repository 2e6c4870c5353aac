import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

const routeContext = require.context('../app', true, /\.tsx$/);

export function AppRoutes(): ReactNode {
  return <ExpoRoot context={routeContext} />;
}
