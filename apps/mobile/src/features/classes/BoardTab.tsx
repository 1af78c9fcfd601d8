import { endpoints, type BoardPost, type ClassItemKey, type LearnerClass } from '@coach/contract';
import { getLocalDate } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/api/useApiQuery';
import { useDevice } from '@/device/useDevice';
import { QueryImage } from '@/common/images/QueryImage';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { List } from '@/ui/Screen';
import { Text } from '@/ui/Text';

function PostImage(input: ClassItemKey & Pick<BoardPost, 'createdAt'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(endpoints.getPostImage, input, { staleTime: Infinity });
  return <QueryImage query={query} label={t('classes.postImage')} style={styles.image} />;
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

const styles = StyleSheet.create({ image: { width: '100%', aspectRatio: 4 / 3 } });
