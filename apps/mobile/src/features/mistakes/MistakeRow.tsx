import { isMistakeResolved, type MistakeRecord } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block, Split } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { CorrectedText } from '@/common/corrections/CorrectedText';
import { findFixes } from './findFixes';

/** A pattern with its latest sentence, as the coach marked it. */
export function MistakeRow({ record }: { record: MistakeRecord }): ReactElement {
  const { t } = useTranslation();
  const example = record.examples.at(-1);
  const margin = isMistakeResolved(record) ? (
    <Icon name="check-bold" color="success" />
  ) : (
    <Text variant="caption" color="error" maxFontSizeMultiplier={1.4}>{`×${record.count}`}</Text>
  );
  return (
    <Touchable onPress={() => router.navigate(`/mistakes/${record.pattern}`)}>
      <Block hasRule margin={margin}>
        <Split trailing={<Icon name="chevron-right" color="border" size={20} />}>
          <Text variant="label">{t(`patterns.${record.pattern}`)}</Text>
          {example && <CorrectedText text={example.text} fixes={findFixes(example.text, example.correctedText)} />}
        </Split>
      </Block>
    </Touchable>
  );
}
