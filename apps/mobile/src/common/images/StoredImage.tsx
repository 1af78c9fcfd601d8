import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/api/useApiQuery';
import { QueryImage } from './QueryImage';

/** One of the learner's images. It is downloaded once and then shows offline. */
export function StoredImage({ id, label }: { id: string; label: string }): ReactElement {
  const query = useApiQuery(endpoints.getImage, { id }, { staleTime: Infinity });
  return <QueryImage query={query} label={label} style={styles.image} />;
}

const styles = StyleSheet.create({ image: { width: 220, height: 220 } });
