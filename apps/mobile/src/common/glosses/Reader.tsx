import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Block, Split } from '@/ui/Layout';
import { List } from '@/ui/Screen';
import { SpanishText, Text } from '@/ui/Text';

/** Every word is a view, so the first render holds little more than a screen. */
const INITIAL_PARAGRAPH_COUNT = 6;

interface ReaderProps {
  title?: string;
  paragraphs: string[];
  /** Beside the hint under the title. */
  controls?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  renderParagraph: (text: string, index: number) => ReactNode;
}

/** A virtualized Spanish text, for a Screen with isScrollable false. */
export function Reader({ title, paragraphs, controls, header, footer, renderParagraph }: ReaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <List
      data={paragraphs}
      initialNumToRender={INITIAL_PARAGRAPH_COUNT}
      maxToRenderPerBatch={INITIAL_PARAGRAPH_COUNT}
      ListHeaderComponent={
        <>
          <Block hasRule gap="xs">
            {title && (
              <SpanishText role="heading" variant="title">
                {title}
              </SpanishText>
            )}
            <Split trailing={controls}>
              <Text variant="caption" color="muted">
                {t('story.tapHint')}
              </Text>
            </Split>
          </Block>
          {header}
        </>
      }
      renderItem={({ item, index }) => (
        <>
          <Block gap="xs">{renderParagraph(item, index)}</Block>
          {index === paragraphs.length - 1 && footer}
        </>
      )}
    />
  );
}
