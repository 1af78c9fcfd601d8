import type { WritingResult } from '@coach/contract';
import { WRITING_PARTS } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Block, SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { ScoreBar } from '@/ui/ScoreBar';
import { Text } from '@/ui/Text';

type Mark = NonNullable<NonNullable<WritingResult['analysis']>['mark']>;

export function WritingMark({ parts, points, targetWordCount }: Mark): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  return (
    <>
      <SectionHeader title={t('skills.markParts')} />
      {WRITING_PARTS.map((part) => (
        <Block key={part} hasRule gap="xs">
          <ScoreBar label={t(`skills.${part}Part`)} score={parts[part]} />
          <Text variant="caption" color="muted">
            {t(`skills.${part}Hint`, { target: targetWordCount })}
          </Text>
        </Block>
      ))}
      <SectionHeader title={t('skills.taskPoints')} />
      {points.map(({ label, isCovered }) => (
        <Row
          key={label.en}
          icon={isCovered ? 'check' : 'minus'}
          iconColor={isCovered ? 'accent' : 'muted'}
          title={label[uiLang]}
          detail={t(isCovered ? 'skills.pointFound' : 'skills.pointNotFound')}
        />
      ))}
    </>
  );
}
