import { endpoints, MAX_HOMEWORK_ANSWER_COUNT } from '@coach/contract';
import { LEVELS } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaticApiQuery } from '../../api/requests';
import { useUiLang } from '../../i18n/i18n';
import { useDraft } from '../../ui/draft';
import { DueDateField, InputField, SelectField } from '../../ui/Fields';
import { Form, getDueDate, getFormText } from '../../ui/Form';
import { RequestError } from '../../ui/RequestStatus';
import { useCreateRequest } from '../../ui/useCreateRequest';

const KINDS = ['oralTopic', 'fullMock', 'courseUnit'] as const;
const DEFAULT_ANSWER_COUNT = 3;

export function NewHomeworkForm({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const catalogQuery = useStaticApiQuery(endpoints.getCourseCatalog, {});
  const { examTopics = [], units = [] } = catalogQuery.data ?? {};
  const draft = useDraft('homework', {});
  const kind = draft.values.kind ?? KINDS[0];
  const request = useCreateRequest(draft, ({ api, id, formData }) =>
    api.call(endpoints.createHomework, {
      classId,
      id,
      topicId: getFormText(formData, 'topicId') || null,
      unitId: getFormText(formData, 'unitId') || null,
      answerCount: Number(formData.get('answerCount') ?? 1),
      dueDate: getDueDate(formData),
    }),
  );
  const renderOption = ({ id, title }: (typeof examTopics)[number]): ReactElement => (
    <option key={id} value={id}>
      {title[uiLang]}
    </option>
  );

  return (
    <Form title={t('newHomework')} submitLabel={t('setHomework')} request={request} draft={draft}>
      <SelectField label={t('homeworkKind')} name="kind" defaultValue={KINDS[0]}>
        {KINDS.map((value) => (
          <option key={value} value={value}>
            {t(value)}
          </option>
        ))}
      </SelectField>
      {kind === 'oralTopic' && (
        <div className="field-pair">
          <SelectField label={t('homeworkTopic')} name="topicId" required defaultValue={examTopics[0]?.id}>
            {examTopics.map(renderOption)}
          </SelectField>
          <InputField
            label={t('answersNeeded')}
            name="answerCount"
            type="number"
            required
            min={1}
            max={MAX_HOMEWORK_ANSWER_COUNT}
            defaultValue={DEFAULT_ANSWER_COUNT}
          />
        </div>
      )}
      {kind === 'courseUnit' && (
        <SelectField label={t('unit')} name="unitId" required defaultValue={units[0]?.id}>
          {LEVELS.map((level) => (
            <optgroup key={level} label={level}>
              {units.filter((unit) => unit.level === level).map(renderOption)}
            </optgroup>
          ))}
        </SelectField>
      )}
      <DueDateField />
      <RequestError error={catalogQuery.error} />
    </Form>
  );
}
