import {
  findItem,
  findItems,
  findLessonScript,
  findNote,
  getHeadword,
  getSpokenHeadword,
  type TeachingStep,
} from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { NoteDetails } from '@/common/notes/NoteDetails';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { LessonDialogue } from './LessonDialogue';
import { LessonPattern } from './LessonPattern';
import { NewItem } from './NewItem';

function CognateList({ itemIds }: { itemIds: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Block hasRule>
        <Text role="heading" variant="heading">
          {t('exercises.cognates')}
        </Text>
      </Block>
      {findItems(itemIds).map((item) => (
        <Row
          key={item.id}
          isSpanish
          title={getHeadword(item)}
          subtitle={item.pt}
          trailing={<PlayButtons source={getSpokenHeadword(item)} />}
        />
      ))}
    </>
  );
}

/** The content of a step that asks nothing. It is null when this release lacks what a saved step refers to. */
export function TeachingPage({ step }: { step: TeachingStep }): ReactElement | null {
  const script = 'lessonId' in step && step.lessonId ? findLessonScript(step.lessonId) : undefined;
  switch (step.kind) {
    case 'item': {
      const item = findItem(step.itemId);
      return item ? <NewItem item={item} example={step.example} /> : null;
    }
    case 'cognates':
      return <CognateList itemIds={step.itemIds} />;
    case 'dialogue':
      return script ? <LessonDialogue script={script} /> : null;
    case 'note': {
      if (script) return <LessonPattern script={script} />;
      const note = findNote(step.noteId ?? '');
      return note ? <NoteDetails note={note} /> : null;
    }
  }
}
