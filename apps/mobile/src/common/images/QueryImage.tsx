import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageStyle } from 'react-native';
import { Text } from '@/ui/Text';

interface QueryImageProps {
  query: UseQueryResult<{ dataUrl: string }>;
  label: string;
  style: ImageStyle;
}

export function QueryImage({ query: { data, isFetching }, label, style }: QueryImageProps): ReactElement {
  const { t } = useTranslation();
  if (!data) return <Text color="muted">{t(isFetching ? 'common.loading' : 'images.unavailable')}</Text>;
  return <Image accessible alt={label} source={{ uri: data.dataUrl }} resizeMode="contain" style={style} />;
}
