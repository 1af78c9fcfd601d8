import { getSubject, getTenseNote, listPersons } from '@coach/content';
import { findIrregularSpans, type PersonOrVos, type Tense, type VerbTable } from '@coach/spanish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useProfile } from '@/store/useProgress';
import { Block, Inline, Split } from '@/ui/Layout';
import { HighlightedText, SpanishText, Text } from '@/ui/Text';

interface FormLineProps {
  label: string;
  infinitive: string;
  tense: Tense | 'gerund' | 'pastParticiple';
  person?: PersonOrVos;
  forms: string[];
}

export function FormLine({ label, infinitive, tense, person, forms }: FormLineProps): ReactElement {
  return (
    <Inline accessible gap="xs" style={styles.line}>
      <Text variant="caption" color="muted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.forms}>
        {forms.map((form) => (
          <HighlightedText key={form} text={form} spans={findIrregularSpans(infinitive, tense, person, form)} />
        ))}
      </View>
    </Inline>
  );
}

export function TenseTable({
  infinitive,
  table,
  tense,
}: {
  infinitive: string;
  table: VerbTable;
  tense: Tense;
}): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const lang = useMeaningLang();
  const { usage, example } = getTenseNote(tense);
  const rows = listPersons(profile).flatMap((person) => {
    const forms = person === 'vos' ? table.vos[tense] : table.tenses[tense][person];
    return forms ? { person, forms } : [];
  });

  return (
    <Block hasRule gap="sm">
      <Split trailing={rows.length > 0 && <PlayButtons source={rows.map(({ forms }) => forms[0]).join(', ')} />}>
        <Text role="heading" variant="label" color="accent">
          {t(`tenses.${tense}`)}
        </Text>
      </Split>
      <View>
        {rows.length === 0 && <Text>{t('conjugator.missingTense')}</Text>}
        {rows.map((row) => (
          <FormLine
            key={row.person}
            label={getSubject(row.person, tense)}
            infinitive={infinitive}
            tense={tense}
            {...row}
          />
        ))}
      </View>
      <Text variant="caption">{usage[profile.uiLang]}</Text>
      <Text variant="caption" color="muted">
        <SpanishText variant="caption" color="accent">
          {example.es}
        </SpanishText>{' '}
        {example[lang]}
      </Text>
    </Block>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline' },
  label: { minWidth: 96 },
  forms: { flexShrink: 1 },
});
