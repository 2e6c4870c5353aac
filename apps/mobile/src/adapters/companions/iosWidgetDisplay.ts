import { createWidget } from 'expo-widgets';

import { buildWidgetTimeline, WIDGET_NAME } from '../../features/companions/content/widgetContent';
import type { CompanionDisplay } from '../../services/companionDisplay';
import { IosWidgetLayout } from './IosWidgetLayout';

export function createIosWidgetDisplay(): CompanionDisplay {
  const widget = createWidget(WIDGET_NAME, IosWidgetLayout);
  return {
    kind: 'widget',
    showSnapshot(snapshot) {
      widget.updateTimeline(buildWidgetTimeline(snapshot));
      return Promise.resolve();
    },
  };
}
