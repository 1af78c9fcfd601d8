import { findDialogue } from '@coach/content';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportButton } from '@/common/reports/ReportButton';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { SelectionRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { CATEGORY_ICONS } from './categories';
import { DialogueLine } from './DialogueLine';

export function DialogueScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const dialogue = findDialogue(useLocalSearchParams<{ id: string }>().id);
  const [isPartHidden, setIsPartHidden] = useState(false);
  if (!dialogue) return <NotFoundScreen />;

  return (
    <Screen
      footer={
        <Button
          icon="microphone"
          label={t('live.practiseDialogue')}
          onPress={() => router.navigate(`/live/scenario/${dialogue.id}`)}
        />
      }
      coachContext={{ text: dialogue.lines.map(({ es }) => es).join(' ') }}
      title={dialogue.title[uiLang]}
    >
      <Block hasRule margin={<Icon name={CATEGORY_ICONS[dialogue.category]} />}>
        <Text color="muted">{dialogue.setting[uiLang]}</Text>
      </Block>
      <SelectionRow
        role="checkbox"
        title={t('dialogues.hideMyPart')}
        isChecked={isPartHidden}
        onPress={() => setIsPartHidden(!isPartHidden)}
      />
      {dialogue.lines.map((line, index) => (
        <DialogueLine
          key={`${index}-${isPartHidden}`}
          line={line}
          speakerName={line.speaker === 'learner' ? t('navigation.profile') : dialogue.partnerRole[uiLang]}
          isCovered={isPartHidden && line.speaker === 'learner'}
        />
      ))}
      <ReportButton contentId={dialogue.id} />
    </Screen>
  );
}
