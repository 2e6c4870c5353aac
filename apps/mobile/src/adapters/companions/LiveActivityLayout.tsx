import { Circle, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  background,
  cornerRadius,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout as LayoutSections } from 'expo-widgets';
import type { ReactNode } from 'react';

import type { IslandBadge, LiveActivityContent } from '../../features/companions/content/liveActivityContent';
import type { StyledValue } from '../../features/companions/content/styledValue';

/**
 * Compiled to a string that runs in the widget extension, where only the @expo/ui exports exist, under their own names.
 * @expo/ui applies the modifiers of a `Text` twice, so padding goes on the stack around it.
 */
export function LiveActivityLayout(
  content: LiveActivityContent,
  environment: LiveActivityEnvironment,
): LayoutSections {
  'widget';
  const variant = environment.isStale ? content.stale : content.current;
  const textFont = 'Barlow-SemiBold';
  const numberFont = 'BarlowSemiCondensed-SemiBold';
  const warningSymbol = 'exclamationmark.triangle.fill';
  // The system clips a Live Activity to a fixed height, so larger text would lose values.
  const textSizeLimit = dynamicTypeSize({ max: 'large' });

  function renderText(text: string, family: string, size: number, color: string): ReactNode {
    return (
      <Text modifiers={[font({ family, size }), monospacedDigit(), foregroundStyle(color), lineLimit(1)]}>
        {text}
      </Text>
    );
  }

  function renderValue(value: StyledValue, size: number, labelSize: number): ReactNode {
    return (
      <VStack
        key={value.label}
        alignment="leading"
        spacing={-size / 10}
        modifiers={[
          minimumScaleFactor(0.6),
          frame({ maxWidth: Infinity, alignment: 'leading' }),
          padding({ leading: size / 5, trailing: 2, top: size / 8 }),
          background(value.backgroundColor),
          cornerRadius(size / 3),
          accessibilityElement('ignore'),
          accessibilityLabel(value.accessibilityText),
        ]}
      >
        <HStack spacing={2} modifiers={[kerning(labelSize / 16)]}>
          {renderText(value.label, textFont, labelSize, value.labelColor)}
          {value.hasWarningIcon && (
            <Image systemName={warningSymbol} size={labelSize - 2} color={value.labelColor} />
          )}
        </HStack>
        <HStack
          alignment="firstTextBaseline"
          spacing={size / 10}
          modifiers={[frame({ height: size * 1.2, alignment: 'bottom' })]}
        >
          {renderText(value.text, numberFont, size, value.textColor)}
          {renderText(value.unit, 'Barlow-Regular', labelSize + 1, value.labelColor)}
        </HStack>
      </VStack>
    );
  }

  function renderValueRow(values: StyledValue[], size: number, labelSize: number): ReactNode {
    return (
      <HStack alignment="top" spacing={2}>
        {values.map((value) => renderValue(value, size, labelSize))}
      </HStack>
    );
  }

  function renderTitle(size: number): ReactNode {
    return (
      <HStack
        spacing={7}
        modifiers={[
          padding({ horizontal: 7, vertical: 4 }),
          background(variant.headerColor),
          cornerRadius(9),
        ]}
      >
        {variant.isAlert ? (
          <Image systemName={warningSymbol} size={size - 1} color={content.textColor} />
        ) : (
          <Image assetName="Logo" modifiers={[accessibilityHidden(true)]} />
        )}
        {renderText(variant.title, textFont, size, content.textColor)}
      </HStack>
    );
  }

  function renderStatus(): ReactNode {
    const startedAt = variant.recordingStartedAt;
    return (
      <HStack spacing={6} modifiers={[padding({ horizontal: 5, vertical: 4 }), layoutPriority(1)]}>
        <Circle modifiers={[frame({ width: 8, height: 8 }), foregroundStyle(variant.statusColor)]} />
        {startedAt === undefined ? (
          renderText(variant.statusText, textFont, 13, variant.statusColor)
        ) : (
          <Text
            date={new Date(startedAt)}
            dateStyle="timer"
            modifiers={[
              font({ family: numberFont, size: 17 }),
              monospacedDigit(),
              foregroundStyle(content.textColor),
              multilineTextAlignment('trailing'),
              // A timer takes all the width that it is offered. It gains an hours field after 60 minutes.
              frame({ width: Date.now() - startedAt < 59 * 60_000 ? 42 : 56, alignment: 'trailing' }),
            ]}
          />
        )}
      </HStack>
    );
  }

  function renderPanel(horizontalPadding: number, verticalPadding: number): ReactNode {
    return (
      <VStack
        spacing={8}
        modifiers={[
          padding({ horizontal: horizontalPadding, vertical: verticalPadding }),
          activityBackgroundTint(content.backgroundColor),
          textSizeLimit,
        ]}
      >
        <HStack spacing={0}>
          {renderTitle(15)}
          <Spacer minLength={4} />
          {renderStatus()}
        </HStack>
        {renderValueRow(variant.values, 31, 11)}
      </VStack>
    );
  }

  function renderBadge(badge: IslandBadge): ReactNode {
    return (
      <HStack
        spacing={3}
        modifiers={[
          minimumScaleFactor(0.7),
          textSizeLimit,
          accessibilityElement('ignore'),
          accessibilityLabel(badge.accessibilityText),
        ]}
      >
        {badge.symbolName !== undefined && (
          <Image systemName={badge.symbolName} size={12} color={badge.color} />
        )}
        {badge.text !== undefined && renderText(badge.text, numberFont, 16, badge.color)}
      </HStack>
    );
  }

  const smallHeader = variant.isAlert ? renderTitle(14) : renderStatus();
  return {
    banner: renderPanel(11, 13),
    bannerSmall: (
      <VStack
        alignment="leading"
        spacing={variant.messageValues ? 3 : 0}
        modifiers={[
          padding({ horizontal: 7, vertical: 2 }),
          activityBackgroundTint(content.backgroundColor),
          textSizeLimit,
        ]}
      >
        {variant.messageValues ? smallHeader : renderValueRow(variant.values.slice(0, 2), 21, 8.5)}
        {renderValueRow(variant.messageValues ?? variant.values.slice(2), 21, 8.5)}
      </VStack>
    ),
    compactLeading: renderBadge(variant.leadingBadge),
    compactTrailing: renderBadge(variant.trailingBadge),
    minimal: renderBadge(variant.minimalBadge),
    expandedBottom: renderPanel(0, 0),
  };
}
