import { Link, useNavigate } from 'react-router';
import { useDraft } from '../../ui/draft';
import { useCreateRequest } from '../../ui/useCreateRequest';
import { endpoints, hasErrorCode, type ClassSummary } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/requests';
import { useSessionControl } from '../../api/SessionProvider';
import { TitleField } from '../../ui/Fields';
import { Form, getFormText } from '../../ui/Form';
import { ItemList, ItemRow } from '../../ui/ItemList';
import { Page } from '../../ui/Page';
import { RequestStatus } from '../../ui/RequestStatus';

function ClassList({ classes }: { classes: ClassSummary[] }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const draft = useDraft('class', {});
  const request = useCreateRequest(
    draft,
    async ({ api, id, formData }) => {
      await api.call(endpoints.createClass, { id, name: getFormText(formData, 'title') });
      await navigate(`/classes/${id}`);
    },
    endpoints.listClasses,
  );
  return (
    <div className="band columns">
      <ItemList title={t('yourClasses')} emptyText={t('noClasses')}>
        {classes.map(({ id, name, code, isActive, memberCount }) => (
          <ItemRow
            key={id}
            detail={isActive ? t('studentCount', { count: memberCount }) : t('closed')}
            action={isActive && <span className="code">{code}</span>}
          >
            <Link to={`/classes/${id}`}>{name}</Link>
          </ItemRow>
        ))}
      </ItemList>
      <Form title={t('newClass')} submitLabel={t('createClass')} request={request} draft={draft}>
        <TitleField label={t('className')} />
      </Form>
    </div>
  );
}

export function ClassListPage(): ReactElement {
  const { t } = useTranslation();
  const { session } = useSessionControl();
  const query = useApiQuery(endpoints.listClasses, {});
  if (hasErrorCode(query.error, 'forbidden')) {
    return (
      <Page title={t('notTeacherTitle')}>
        <p className="band">{t('notTeacherBody', { email: session?.email })}</p>
      </Page>
    );
  }
  return (
    <Page title={t('classes')}>
      {query.data ? <ClassList classes={query.data} /> : <RequestStatus query={query} />}
    </Page>
  );
}
