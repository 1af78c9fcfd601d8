import { endpoints, hasErrorCode, type ClassSummary } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery } from '../../api/requests';
import { useSessionControl } from '../../api/SessionProvider';
import { TitleField } from '../../ui/Fields';
import { Form, getFormText } from '../../ui/Form';
import { ItemList, ItemRow } from '../../ui/ItemList';
import { Page } from '../../ui/Page';
import { RequestStatus } from '../../ui/RequestStatus';

function ClassList({ classes }: { classes: ClassSummary[] }): ReactElement {
  const { t } = useTranslation();
  const request = useApiMutation(async ({ api, newId }, formData: FormData) => {
    await api.call(endpoints.createClass, { id: newId, name: getFormText(formData, 'title') });
    location.hash = `/classes/${newId}`;
  });
  return (
    <div className="band columns">
      <ItemList title={t('yourClasses')} emptyText={t('noClasses')}>
        {classes.map(({ id, name, code, isActive, memberCount }) => (
          <ItemRow
            key={id}
            detail={isActive ? t('studentCount', { count: memberCount }) : t('closed')}
            action={isActive && <span className="code">{code}</span>}
          >
            <a href={`#/classes/${id}`}>{name}</a>
          </ItemRow>
        ))}
      </ItemList>
      <Form title={t('newClass')} submitLabel={t('createClass')} request={request}>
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
