import type { ReactElement } from 'react';
import { Touchable } from './Button';
import { Icon } from './Icon';
import { Block, Split } from './Layout';
import { SidePicture } from './Picture';
import { SpanishText, Text } from './Text';

export interface FeaturedRowProps {
  /** What kind of thing it is, shown above the title. */
  label: string;
  title: string;
  /** The name of a Picture. */
  picture: string | undefined;
  subtitle?: string;
  /** A sample of the Spanish that it leads to. It is cut after two lines. */
  spanishPreview?: string;
  onPress: () => void;
}

/** The row of a list that the learner should take next. A screen has one at most. */
export function FeaturedRow({
  label,
  title,
  picture,
  subtitle,
  spanishPreview,
  onPress,
}: FeaturedRowProps): ReactElement {
  return (
    <Touchable aria-label={[label, title, subtitle].filter(Boolean).join('. ')} onPress={() => onPress()}>
      <Block hasRule gap="xs" background="accentSurface" margin={<Icon name="arrow-right-bold" />}>
        <Split trailing={<SidePicture name={picture} size={80} />}>
          <Text variant="label" color="accent">
            {label}
          </Text>
          <Text variant="title">{title}</Text>
        </Split>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {spanishPreview ? (
          <SpanishText variant="body" color="muted" numberOfLines={2}>
            {spanishPreview}
          </SpanishText>
        ) : null}
      </Block>
    </Touchable>
  );
}
