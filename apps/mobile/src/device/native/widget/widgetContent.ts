import { createURL } from 'expo-linking';
import type { WidgetEntry } from '@/device/widget';

/** As in app.json. */
export const WIDGET_NAME = 'WordOfTheDay';

export interface WidgetContent extends Omit<WidgetEntry, 'date' | 'href'> {
  url: string;
}

const SIGNED_OUT_ENTRY = { title: 'Spanish Coach', word: '¡Hola!', meaning: '', example: '', href: '/' };

export function getWidgetContent(entry: WidgetEntry | undefined): WidgetContent {
  const { title, word, meaning, example, href } = entry ?? SIGNED_OUT_ENTRY;
  return { title, word, meaning, example, url: createURL(href) };
}
