import { findNote, type LessonScript } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTable } from '@/common/notes/FormTable';
import { NoteParagraph } from '@/common/notes/NoteDetails';
import { useProfile } from '@/store/useProgress';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

export function LessonPattern({ script: { pattern } }: { script: LessonScript }): ReactElement {
  const { t } = useTranslation();
  const { uiLang, variety } = useProfile();
  const note = pattern.noteId ? findNote(pattern.noteId) : undefined;
  const rows = pattern.table.filter(([label]) => variety === 'spain' || !label?.startsWith('vosotros'));
  return (
    <>
      <Block hasRule margin={<Icon name="lightbulb-outline" />}>
        <Text role="heading" variant="title">
          {pattern.title[uiLang]}
        </Text>
        {pattern.lines.map((line) => (
          <NoteParagraph key={line.en} text={line[uiLang]} />
        ))}
        <FormTable rows={rows} />
      </Block>
      {note && (
        <Row
          icon="book-open-outline"
          title={t('exercises.readNote')}
          subtitle={note.title[uiLang]}
          onPress={() => router.navigate(`/notes/${note.id}`)}
        />
      )}
    </>
  );
}
