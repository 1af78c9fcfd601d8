import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { useSkillPause, type PausableSkill } from './useSkillPause';

const LABEL_KEYS = {
  listening: { pause: 'audio.cannotListen', resume: 'audio.canListen' },
  speaking: { pause: 'speaking.cannotSpeak', resume: 'speaking.canSpeak' },
} as const;

export function SkillPauseButton({ skill }: { skill: PausableSkill }): ReactElement {
  const { t } = useTranslation();
  const { isPaused, setPaused } = useSkillPause(skill);
  return (
    <Button
      variant="link"
      label={t(LABEL_KEYS[skill][isPaused ? 'resume' : 'pause'])}
      onPress={() => setPaused(!isPaused)}
    />
  );
}
