import { FormTable } from './FormTable';
import type { GrammarNote } from '@coach/content';
import type { ReactElement } from 'react';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { GlossedText } from '@/common/glosses/GlossedText';
import { ReportButton } from '@/common/reports/ReportButton';
import { useMeaningLang, useUiLang } from '@/i18n/LanguageProvider';
import { Icon } from '@/ui/Icon';
import { Block, Split } from '@/ui/Layout';
import { SpanishText, Text } from '@/ui/Text';

/** Text between asterisks is Spanish. */
export function NoteParagraph({ text }: { text: string }): ReactElement {
  return (
    <Text>
      {text.split('*').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <SpanishText key={index} variant="label" color="accent">
            {part}
          </SpanishText>
        ),
      )}
    </Text>
  );
}

export function NoteDetails({ note }: { note: GrammarNote }): ReactElement {
  const uiLang = useUiLang();
  const lang = useMeaningLang();
  return (
    <>
      <Block hasRule margin={<Icon name="book-open-outline" />}>
        <Text role="heading" variant="heading">
          {note.title[uiLang]}
        </Text>
        {note.body.map((paragraph) => (
          <NoteParagraph key={paragraph.en} text={paragraph[uiLang]} />
        ))}
        {note.table && <FormTable rows={note.table} />}
      </Block>
      {note.examples.map((example) => (
        <Block key={example.es} hasRule gap="xs" margin={<Icon name="format-quote-open" color="muted" />}>
          <GlossedText text={example.es} />
          <Split trailing={<PlayButtons source={example.es} />}>
            <Text variant="caption" color="muted">
              {example[lang]}
            </Text>
          </Split>
        </Block>
      ))}
      <ReportButton contentId={note.id} />
    </>
  );
}
