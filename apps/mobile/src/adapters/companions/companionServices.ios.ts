import type { Services } from '../../services/services';
import { createNativeAppLifecycle } from '../system/nativeAppLifecycle';
import { createIosWidgetDisplay } from './iosWidgetDisplay';
import { createLiveActivityDisplay } from './liveActivityDisplay';
import { createWatchDisplay } from './watchDisplay';

export function createCompanionServices(): Pick<Services, 'backgroundService' | 'companionDisplays'> {
  return {
    // The `bluetooth-central` background mode wakes the app for each notification, so iOS needs no service.
    backgroundService: null,
    companionDisplays: [
      createWatchDisplay(),
      createLiveActivityDisplay(createNativeAppLifecycle()),
      createIosWidgetDisplay(),
    ],
  };
}
