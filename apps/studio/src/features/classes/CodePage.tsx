import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../ui/Page';
import type { ClassProps } from './classProps';
import { JoinInstructions } from './JoinInstructions';

export function CodePage({ schoolClass: { id, name, code, memberCount } }: ClassProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page isProjected title={name} actions={<a href={`#/classes/${id}`}>{t('backToClass')}</a>}>
      <JoinInstructions code={code} instructions={t('joinInstructions')} />
      <p className="band" role="status">
        {t('studentCount', { count: memberCount })}
      </p>
    </Page>
  );
}
