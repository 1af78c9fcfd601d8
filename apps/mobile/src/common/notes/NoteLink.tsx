import { listPatternNotes } from '@coach/content';
import type { MistakePattern } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';

/** Opens the grammar note for a mistake pattern. */
export function NoteLink({ pattern, onOpen }: { pattern: MistakePattern; onOpen?: () => void }): ReactElement | null {
  const uiLang = useUiLang();
  const [note] = listPatternNotes(pattern);
  if (!note) return null;

  const openNote = (): void => {
    onOpen?.();
    router.navigate(`/notes/${note.id}`);
  };
  return <Button variant="chip" icon="book-open-outline" label={note.title[uiLang]} onPress={openNote} />;
}
