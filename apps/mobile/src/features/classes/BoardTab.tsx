import { endpoints, type BoardPost, type ClassItemKey, type LearnerClass } from '@coach/contract';
import { getLocalDate } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Image, type ImageSize } from 'react-native';
import { useApiQuery } from '@/api/useApiQuery';
import { useDevice } from '@/device/useDevice';
import { QueryImage } from '@/common/images/QueryImage';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Touchable } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { List } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ImageViewer } from './ImageViewer';

/** An upright A4 page fills the width. A taller picture is narrower. */
const MIN_ASPECT_RATIO = 0.7;

function PostImage(input: ClassItemKey & Pick<BoardPost, 'createdAt'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(endpoints.getPostImage, input, { staleTime: Infinity });
  const [isOpen, setIsOpen] = useState(false);
  const uri = query.data?.dataUrl;
  const { data: size } = useQuery({
    queryKey: ['postImageSize', input],
    queryFn: uri
      ? () =>
          new Promise<ImageSize>((resolve, reject) =>
            Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
          )
      : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  });
  const aspectRatio = size ? Math.max(size.width / size.height, MIN_ASPECT_RATIO) : 1;
  const image = <QueryImage query={query} label={t('classes.postImage')} style={{ width: '100%', aspectRatio }} />;
  if (!uri) return image;

  return (
    <>
      <Touchable aria-label={t('classes.openImage')} onPress={() => setIsOpen(true)}>
        {image}
        <Text variant="caption" color="accent">
          {t('classes.openImage')}
        </Text>
      </Touchable>
      {isOpen && <ImageViewer uri={uri} label={t('classes.postImage')} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PostView({ classId, post }: { classId: string; post: BoardPost }): ReactElement {
  const uiLang = useUiLang();
  const { clock } = useDevice();
  const date = getLocalDate(new Date(post.createdAt), clock.getTimeZone());
  return (
    <Block hasRule gap="xs" margin={<Icon name="pin-outline" size={20} />}>
      <Text variant="caption" color="muted">
        {formatDate(date, uiLang, { weekday: 'long', day: 'numeric', month: 'long' })}
      </Text>
      <Text selectable>{post.body}</Text>
      {post.hasImage && <PostImage classId={classId} id={post.id} createdAt={post.createdAt} />}
    </Block>
  );
}

export function BoardTab({ schoolClass }: { schoolClass: LearnerClass }): ReactElement {
  const { t } = useTranslation();
  return (
    <List
      data={schoolClass.posts}
      renderItem={({ item }) => <PostView classId={schoolClass.id} post={item} />}
      ListEmptyComponent={
        <EmptyState icon="pin-outline" title={t('common.nothingYet')} body={t('classes.emptyBoard')} />
      }
    />
  );
}
