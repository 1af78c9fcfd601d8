import { useDraft } from '../../ui/draft';
import { useCreateRequest } from '../../ui/useCreateRequest';
import { endpoints, MAX_POST_LENGTH, type BoardPost, type ClassItemKey } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaticApiQuery } from '../../api/requests';
import { readBase64 } from '../../files/uploads';
import { useFormatDate } from '../../i18n/i18n';
import { InputField, TextAreaField } from '../../ui/Fields';
import { findFormFile, Form } from '../../ui/Form';
import { ItemList, ItemRow } from '../../ui/ItemList';
import { RequestError } from '../../ui/RequestStatus';
import type { ClassProps } from '../../common/classes/classContext';
import { DeleteItemButton } from '../../common/classes/DeleteItemButton';

function PostImage(input: ClassItemKey & Pick<BoardPost, 'createdAt'>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useStaticApiQuery(endpoints.getPostImage, input);
  return data ? <img className="post-image" src={data.dataUrl} alt={t('postImage')} /> : <RequestError error={error} />;
}

function PostForm({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft('post', {});
  const { body = '' } = draft.values;
  const isTooLong = body.length > MAX_POST_LENGTH;
  const request = useCreateRequest(draft, async ({ api, id, formData }) => {
    const image = findFormFile(formData, 'image');
    await api.call(endpoints.createPost, { classId, id, body, imageBase64: image && (await readBase64(image)) });
  });
  return (
    <Form
      title={t('newPost')}
      submitLabel={t('post')}
      request={request}
      draft={draft}
      isSubmitDisabled={isTooLong || !body.trim()}
    >
      <TextAreaField label={t('message')} name="body" />
      {isTooLong && (
        <p role="alert" className="notice error">
          {t('postTooLong', { length: body.length, limit: MAX_POST_LENGTH })}
        </p>
      )}
      <InputField label={t('optionalImage')} name="image" type="file" accept="image/jpeg,image/png,image/webp" />
    </Form>
  );
}

export function BoardTab({ schoolClass: { id: classId, posts } }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return (
    <div className="band columns">
      <PostForm classId={classId} />
      <ItemList title={t('posts')} emptyText={t('noPosts')}>
        {posts.map(({ id, body, hasImage, createdAt }) => (
          <ItemRow
            key={id}
            detail={formatDate(createdAt)}
            action={
              <DeleteItemButton
                kind="post"
                classId={classId}
                id={id}
                title={t('postOf', { date: formatDate(createdAt) })}
              />
            }
          >
            <p className="prose">{body}</p>
            {hasImage && <PostImage classId={classId} id={id} createdAt={createdAt} />}
          </ItemRow>
        ))}
      </ItemList>
    </div>
  );
}
