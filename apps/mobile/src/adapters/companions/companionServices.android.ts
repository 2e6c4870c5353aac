import type { Services } from '../../services/services';
import { createAndroidWidgetDisplay } from './androidWidgetDisplay';
import { createForegroundService } from './foregroundService';

export function createCompanionServices(): Pick<Services, 'backgroundService' | 'companionDisplays'> {
  const { backgroundService, display } = createForegroundService();
  return { backgroundService, companionDisplays: [display, createAndroidWidgetDisplay()] };
}
