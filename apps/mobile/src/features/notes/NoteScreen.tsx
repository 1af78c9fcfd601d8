import { useExerciseContext } from '@/common/exercises/useExerciseContext';
import { buildNoteExercises, findNote, startRun } from '@coach/content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RunScreen } from '@/common/exercises/RunScreen';
import { useDrillRun } from '@/common/exercises/useDrillRun';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { NoteDetails } from '@/common/notes/NoteDetails';

const EXERCISE_COUNT = 8;

export function NoteScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useExerciseContext();
  const note = findNote(useLocalSearchParams<{ id: string }>().id);
  const [run, setRun] = useDrillRun();
  if (!note) return <NotFoundScreen />;
  if (run) return <RunScreen title={t('notes.title')} run={run} onChange={setRun} onLeave={() => setRun(undefined)} />;

  const startPractice = (): boolean => setRun(startRun(buildNoteExercises([note], EXERCISE_COUNT, context)));
  return (
    <Screen
      coachContext={{ noteIds: [note.id] }}
      title={t('notes.title')}
      footer={<Button label={t('notes.practise')} onPress={startPractice} />}
    >
      <NoteDetails note={note} />
    </Screen>
  );
}
