import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from '../../features/companions/content/widgetContent';

/** Compiled to a string, with the same limits as `LiveActivityLayout`. WidgetKit's placeholder passes empty `content`. */
export function IosWidgetLayout(
  content: WidgetContent | { values?: undefined },
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (content.values === undefined) {
    return <Image assetName="Logo" modifiers={[containerBackground('black', 'widget')]} />;
  }
  const isSmall = environment.widgetFamily === 'systemSmall';
  // iOS 16 reports no margins and ignores `containerBackground`. Later versions remove it to tint the widget.
  const contentBackgroundColor = environment.widgetContentMargins ? '#00000000' : content.backgroundColor;

  function renderText(text: string, family: string, size: number, color: string): ReactElement {
    return <Text modifiers={[font({ family, size }), foregroundStyle(color)]}>{text}</Text>;
  }

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        lineLimit(1),
        dynamicTypeSize({ max: 'xLarge' }),
        padding({ all: isSmall ? 14 : 16 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        background(contentBackgroundColor),
        containerBackground(content.backgroundColor, 'widget'),
        widgetURL(content.url),
      ]}
    >
      <HStack spacing={7} modifiers={[minimumScaleFactor(0.9)]}>
        <Image assetName="Logo" modifiers={[accessibilityHidden(true)]} />
        {renderText(content.title, 'Barlow-SemiBold', isSmall ? 13 : 15, content.textColor)}
      </HStack>
      <Spacer minLength={0} />
      <HStack alignment="top" spacing={8} modifiers={[minimumScaleFactor(0.6)]}>
        {content.values.length === 0 &&
          renderText(content.emptyText, 'Barlow-SemiBold', 18, content.textColor)}
        {content.values.slice(0, isSmall ? 2 : 4).map((value) => (
          <VStack
            key={value.label}
            alignment="leading"
            spacing={-2}
            modifiers={[
              frame({ maxWidth: Infinity, alignment: 'leading' }),
              accessibilityElement('ignore'),
              accessibilityLabel(value.accessibilityText),
            ]}
          >
            <HStack modifiers={[kerning(0.7)]}>
              {renderText(value.label, 'Barlow-SemiBold', 11, value.labelColor)}
            </HStack>
            <HStack
              alignment="firstTextBaseline"
              spacing={3}
              modifiers={[frame({ height: 35, alignment: 'bottom' })]}
            >
              {renderText(value.text, 'BarlowSemiCondensed-SemiBold', 29, value.textColor)}
              {renderText(value.unit, 'Barlow-Regular', 12, value.labelColor)}
            </HStack>
          </VStack>
        ))}
      </HStack>
      <Spacer minLength={0} />
      <HStack modifiers={[minimumScaleFactor(0.8)]}>
        {renderText(content.footer, 'Barlow-Regular', 12, content.footerColor)}
      </HStack>
    </VStack>
  );
}
