import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useUiLang } from '@/i18n/LanguageProvider';
import { goBack } from '@/ui/goBack';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { RehearsalScreen } from '@/features/exam/answers/RehearsalScreen';
import { useRolePlay } from './useRolePlays';

export function LearnRolePlayScreen(): ReactElement {
  const uiLang = useUiLang();
  const rolePlay = useRolePlay(useLocalSearchParams<{ id: string }>().id);
  if (!rolePlay) return <NotFoundScreen />;

  const exchanges = rolePlay.turns.map(({ examiner, points, sampleAnswer }) => ({
    question: examiner,
    instruction: points.map(({ instruction }) => instruction[uiLang]).join(' '),
    answer: sampleAnswer,
  }));
  return (
    <RehearsalScreen title={rolePlay.title[uiLang]} contentId={rolePlay.id} exchanges={exchanges} onLearned={goBack} />
  );
}
