import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { COLORS, type StyledValue } from '../../features/companions/content/styledValue';
import type { WidgetContent } from '../../features/companions/content/widgetContent';
import { createLogoSvg } from '../../ui/logoSvg';

const PADDING_DP = 14;
const MIN_FOUR_VALUE_WIDTH_DP = 250;
const MAX_VALUE_FONT_SIZE = 31;
/** The average width, in font sizes, that the longest values need with their units and a gap. */
const VALUE_WIDTH_EM = 2.3;

interface LabelProps {
  text: string;
  /** The name of a font file that app.config.ts passes to the widget plugin. */
  fontFamily: 'Barlow_400Regular' | 'Barlow_600SemiBold' | 'BarlowSemiCondensed_600SemiBold';
  fontSize: number;
  color: string;
  maxLines?: number;
  style?: TextWidgetStyle;
}

function Label({ text, fontFamily, fontSize, color, maxLines = 1, style }: LabelProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily, fontSize, color: color as HexColor, ...style }}
    />
  );
}

function ValueColumn({ value, fontSize }: { value: StyledValue; fontSize: number }): ReactElement {
  return (
    <FlexWidget>
      <Label
        text={value.label}
        fontFamily="Barlow_600SemiBold"
        fontSize={fontSize * 0.36}
        color={value.labelColor}
        style={{ letterSpacing: 0.7 }}
      />
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end' }}>
        <Label
          text={value.text}
          fontFamily="BarlowSemiCondensed_600SemiBold"
          fontSize={fontSize}
          color={value.textColor}
        />
        <Label
          text={value.unit}
          fontFamily="Barlow_400Regular"
          fontSize={fontSize * 0.4}
          color={value.labelColor}
          style={{ marginLeft: 2 }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

interface AndroidWidgetLayoutProps {
  content: WidgetContent;
  widthDp: number;
}

/** The library draws it into a bitmap of the widget's size, outside React, so it can use no hook. */
export function AndroidWidgetLayout({ content, widthDp }: AndroidWidgetLayoutProps): ReactElement {
  const isWide = widthDp >= MIN_FOUR_VALUE_WIDTH_DP;
  const columnCount = isWide ? 4 : 2;
  const columnWidthDp = (widthDp - 2 * PADDING_DP) / columnCount;
  const fontSize = Math.min(MAX_VALUE_FONT_SIZE, columnWidthDp / VALUE_WIDTH_EM);
  const values = content.values.slice(0, columnCount);
  const valueTexts = values.length > 0 ? values.map((value) => value.accessibilityText) : [content.emptyText];

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={[content.title, ...valueTexts, content.footer].join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: PADDING_DP,
        borderRadius: 22,
        backgroundColor: content.backgroundColor as HexColor,
      }}
    >
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
        <SvgWidget svg={createLogoSvg(COLORS)} style={{ width: 20, height: 16, marginRight: 7 }} />
        <Label
          text={content.title}
          fontFamily="Barlow_600SemiBold"
          fontSize={isWide ? 15 : 13}
          color={content.textColor}
        />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}>
        {/* `space-between` treats an array beside another child as a single child. */}
        {values.length === 0 ? (
          <Label
            text={content.emptyText}
            fontFamily="Barlow_600SemiBold"
            fontSize={fontSize * 0.6}
            color={content.textColor}
            maxLines={2}
          />
        ) : (
          values.map((value) => <ValueColumn key={value.label} value={value} fontSize={fontSize} />)
        )}
      </FlexWidget>
      <Label
        text={content.footer}
        fontFamily="Barlow_400Regular"
        fontSize={isWide ? 12 : 11}
        color={content.footerColor}
        maxLines={2}
      />
    </FlexWidget>
  );
}
