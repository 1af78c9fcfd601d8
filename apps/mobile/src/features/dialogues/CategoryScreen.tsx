import { EmergencyNumbers } from './EmergencyNumbers';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { useMeaningLang, useUiLang } from '@/i18n/LanguageProvider';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { listDialogues, type LocalizedText } from '@coach/content';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from './categories';
import { FullScreenPhrase } from './FullScreenPhrase';

export function CategoryScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const lang = useMeaningLang();
  const params = useLocalSearchParams<{ category: string }>();
  const [shownPhrase, setShownPhrase] = useState<LocalizedText>();
  const category = CATEGORIES.find((value) => value === params.category);
  if (!category) return <NotFoundScreen />;

  const dialogues = listDialogues(category);
  const keyPhrases = dialogues.flatMap(({ lines }) => lines.filter(({ isKeyPhrase }) => isKeyPhrase));
  return (
    <Screen title={t(`dialogues.${category}`)}>
      {category === 'emergencies' && <EmergencyNumbers />}
      {dialogues.map(({ id, level, title }) => (
        <Row key={id} marginText={level} title={title[uiLang]} onPress={() => router.navigate(`/dialogue/${id}`)} />
      ))}
      <SectionHeader title={t('dialogues.keyPhrases')} />
      {keyPhrases.map((phrase, index) => (
        <Row
          key={index}
          isSpanish
          icon="fullscreen"
          title={phrase.es}
          subtitle={phrase[lang]}
          onPress={() => setShownPhrase(phrase)}
        />
      ))}
      {shownPhrase && <FullScreenPhrase phrase={shownPhrase} onClose={() => setShownPhrase(undefined)} />}
    </Screen>
  );
}
