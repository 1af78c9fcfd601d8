import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/requests';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { ItemList, ItemRow } from '../../ui/ItemList';
import { RequestError } from '../../ui/RequestStatus';
import type { ClassProps } from '../../common/classes/classContext';
import { RemoveStudentButton } from './RemoveStudentButton';
import { Roster } from './Roster';

function RemovedStudents({ schoolClass: { id: classId, removedStudents } }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const request = useApiMutation(
    (api, userId: string) => api.call(endpoints.allowRejoin, { classId, userId }),
    [endpoints.getClass],
  );
  return (
    <div className="stack">
      <ItemList title={t('removedStudents')} emptyText={t('noRemovedStudents')}>
        {removedStudents.map(({ userId, displayName }) => (
          <ItemRow
            key={userId}
            action={
              <button
                className="link"
                aria-label={`${t('allowRejoin')}: ${displayName}`}
                onClick={() => request.mutate(userId)}
              >
                {t('allowRejoin')}
              </button>
            }
          >
            {displayName}
          </ItemRow>
        ))}
      </ItemList>
      <RequestError error={request.error} />
    </div>
  );
}

export function StudentsTab({ schoolClass }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const { id: classId, name, code, memberLimit, formerStudents } = schoolClass;
  return (
    <>
      <Roster schoolClass={schoolClass} />
      <div className="band columns">
        <section className="stack">
          <h2>{t('manageClass')}</h2>
          <p className="muted">{t('memberLimit', { limit: memberLimit })}</p>
          <div className="inline">
            <ConfirmButton
              label={t('replaceCode')}
              subject={code}
              consequence={t('replaceCodeBody')}
              changedEndpoints={[endpoints.getClass]}
              sendRequest={(api) => api.call(endpoints.replaceClassCode, { classId })}
            />
            <ConfirmButton
              label={t('closeClass')}
              subject={name}
              consequence={t('closeClassBody')}
              changedEndpoints={[endpoints.getClass]}
              sendRequest={(api) => api.call(endpoints.closeClass, { classId })}
            />
          </div>
          {formerStudents.length > 0 && (
            <ItemList title={t('formerStudents')}>
              {formerStudents.map((student) => (
                <ItemRow key={student.userId} action={<RemoveStudentButton classId={classId} {...student} />}>
                  {student.displayName}
                </ItemRow>
              ))}
            </ItemList>
          )}
        </section>
        <RemovedStudents schoolClass={schoolClass} />
      </div>
    </>
  );
}
