import type { ReactElement } from 'react';
import { Row } from './Row';
import { useOpenUrl } from './useOpenUrl';

/** A row that leaves the app. */
export function LinkRow({ url, ...props }: { title: string; subtitle?: string; url: string }): ReactElement {
  const openUrl = useOpenUrl();
  return <Row icon="open-in-new" onPress={() => openUrl(url)} {...props} />;
}
