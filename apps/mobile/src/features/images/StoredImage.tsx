import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useApiQuery } from '@/api/useApiQuery';
import { Text } from '@/ui/Text';

/** One of the learner's images. It is downloaded once and then shows offline. */
export function StoredImage({ id, label }: { id: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const { data, isFetching } = useApiQuery(endpoints.getImage, { id }, { staleTime: Infinity });
  if (!data) return <Text color="muted">{t(isFetching ? 'common.loading' : 'images.unavailable')}</Text>;
  return <Image accessible alt={label} source={{ uri: data.dataUrl }} resizeMode="contain" style={styles.image} />;
}

const styles = StyleSheet.create({ image: { width: 220, height: 220 } });
