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

interface MistakeRowProps {
  record: MistakeRecord;
  /** The rows above this one. A sentence that one of them shows is not repeated. */
  earlierRecords?: MistakeRecord[];
}

/** A pattern with its latest sentence, as the coach marked it. */
export function MistakeRow({ record, earlierRecords = [] }: MistakeRowProps): ReactElement {
  const { t } = useTranslation();
  const example = record.examples.at(-1);
  const isRepeated = earlierRecords.some(({ examples }) => examples.at(-1)?.text === example?.text);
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
          {example && !isRepeated && (
            <CorrectedText text={example.text} fixes={findFixes(example.text, example.correctedText)} />
          )}
        </Split>
      </Block>
    </Touchable>
  );
}
