import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** The height that the header, four options, their feedback and the footer need. */
const RESERVED_HEIGHT = 640;

/** A question. On a tall phone it takes the spare height, which brings the answers below it within a thumb's reach. */
export function PromptArea({ children }: PropsWithChildren): ReactElement {
  const { height } = useWindowDimensions();
  return <View style={{ minHeight: Math.max(height - RESERVED_HEIGHT, 0), justifyContent: 'center' }}>{children}</View>;
}
