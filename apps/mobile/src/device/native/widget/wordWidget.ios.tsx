import { Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { parseISO } from 'date-fns/parseISO';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import { PALETTES } from '@/ui/theme';
import type { Device } from '@/device/device';
import { getWidgetContent, WIDGET_NAME, type WidgetContent } from './widgetContent';

interface WordWidgetProps {
  content?: WidgetContent;
  palettes?: typeof PALETTES;
}

/** Runs in the widget extension, where it can use only its parameters and @expo/ui. The gallery passes no props. */
function WordWidget({ content, palettes }: WordWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  if (!content || !palettes) {
    // From iOS 17, WidgetKit replaces a view that has no containerBackground with an error message.
    const iconColors = [foregroundStyle('#FFFFFF'), containerBackground('#22449C', 'widget')];
    return <Text modifiers={[font({ size: 24, design: 'serif' }), ...iconColors]}>¡Hola!</Text>;
  }

  const colors = environment.colorScheme === 'dark' ? palettes.dark : palettes.light;
  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[
        frame({ maxWidth: 1000, alignment: 'leading' }),
        containerBackground(colors.page, 'widget'),
        widgetURL(content.url),
      ]}
    >
      <Text modifiers={[font({ size: 12, weight: 'semibold' }), foregroundStyle(colors.accent)]}>{content.title}</Text>
      <Spacer />
      <Text
        modifiers={[
          font({ size: 24, weight: 'semibold', design: 'serif' }),
          foregroundStyle(colors.text),
          lineLimit(1),
          minimumScaleFactor(0.5),
        ]}
      >
        {content.word}
      </Text>
      <Text modifiers={[font({ size: 14 }), foregroundStyle(colors.muted)]}>{content.meaning}</Text>
      {environment.widgetFamily === 'systemMedium' ? (
        <Text modifiers={[font({ size: 15, design: 'serif' }), foregroundStyle(colors.text)]}>{content.example}</Text>
      ) : null}
    </VStack>
  );
}

export function registerWordWidget(): Device['updateWidget'] {
  const widget = createWidget(WIDGET_NAME, WordWidget);
  return async (entries) => {
    if (entries.length === 0)
      return widget.updateSnapshot({ content: getWidgetContent(undefined), palettes: PALETTES });
    widget.updateTimeline(
      entries.map((entry) => ({
        date: parseISO(entry.date),
        props: { content: getWidgetContent(entry), palettes: PALETTES },
      })),
    );
  };
}
