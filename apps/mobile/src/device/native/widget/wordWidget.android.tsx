import { formatLocalDate } from '@coach/domain';
import { Storage } from 'expo-sqlite/kv-store';
import type { ReactElement } from 'react';
import { FlexWidget, registerWidgetTaskHandler, requestWidgetUpdate, TextWidget } from 'react-native-android-widget';
import type { WidgetRepresentation } from 'react-native-android-widget';
import { PALETTES, spacing, type ColorName, type Colors } from '@/ui/theme';
import type { Device } from '@/device/device';
import type { WidgetEntry } from '@/device/widget';
import { getWidgetContent, WIDGET_NAME, type WidgetContent } from './widgetContent';

const STORAGE_KEY = 'widgetEntries';

function renderContent({ title, word, meaning, example, url }: WidgetContent, palette: Colors): ReactElement {
  const colors = palette as Record<ColorName, `#${string}`>;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={`${title}: ${word}, ${meaning}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: spacing.lg,
        borderRadius: spacing.lg,
        backgroundColor: colors.page,
      }}
    >
      <TextWidget text={title} style={{ fontSize: 12, fontWeight: '600', color: colors.accent }} />
      <TextWidget
        text={word}
        style={{ fontSize: 24, fontFamily: 'Literata_600SemiBold', fontWeight: '600', color: colors.text }}
      />
      <TextWidget text={meaning} maxLines={1} truncate="END" style={{ fontSize: 14, color: colors.muted }} />
      <TextWidget
        text={example}
        maxLines={2}
        truncate="END"
        style={{ fontSize: 15, fontFamily: 'Literata_400Regular', color: colors.text, marginTop: spacing.xs }}
      />
    </FlexWidget>
  );
}

function renderToday(): WidgetRepresentation {
  const entries: WidgetEntry[] = JSON.parse(Storage.getItemSync(STORAGE_KEY) ?? '[]');
  const today = formatLocalDate(new Date());
  const content = getWidgetContent(entries.findLast(({ date }) => date <= today) ?? entries[0]);
  return { light: renderContent(content, PALETTES.light), dark: renderContent(content, PALETTES.dark) };
}

export function registerWordWidget(): Device['updateWidget'] {
  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(renderToday()));
  return async (entries) => {
    Storage.setItemSync(STORAGE_KEY, JSON.stringify(entries));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderToday });
  };
}
