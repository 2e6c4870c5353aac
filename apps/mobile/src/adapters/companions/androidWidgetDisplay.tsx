import { Storage } from 'expo-sqlite/kv-store';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import {
  buildWidgetContent,
  NEVER_CONNECTED_CONTENT,
  WIDGET_NAME,
  type WidgetContent,
} from '../../features/companions/content/widgetContent';
import type { CompanionDisplay } from '../../services/companionDisplay';
import { AndroidWidgetLayout } from './AndroidWidgetLayout';

const CONTENT_KEY = 'widgetContent';

async function readContent(): Promise<WidgetContent> {
  const json = await Storage.getItemAsync(CONTENT_KEY);
  return json === null ? NEVER_CONNECTED_CONTENT : (JSON.parse(json) as WidgetContent);
}

/** Must be called while the entry module loads, because the launcher can start the process just to draw a widget. */
export function createAndroidWidgetDisplay(): CompanionDisplay {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(<AndroidWidgetLayout content={await readContent()} widthDp={widgetInfo.width} />);
  });

  return {
    kind: 'widget',
    async showSnapshot(snapshot) {
      const content = buildWidgetContent(snapshot, { hasDate: true });
      await Storage.setItemAsync(CONTENT_KEY, JSON.stringify(content));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: ({ width }) => <AndroidWidgetLayout content={content} widthDp={width} />,
      });
    },
  };
}
