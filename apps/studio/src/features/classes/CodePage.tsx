import { Link } from 'react-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../ui/Page';
import { useClassContext } from '../../common/classes/classContext';
import { JoinInstructions } from '../../common/classes/JoinInstructions';

export function CodePage(): ReactElement {
  const { t } = useTranslation();
  const { id, name, code, memberCount } = useClassContext().schoolClass;
  return (
    <Page isProjected title={name} actions={<Link to={`/classes/${id}`}>{t('backToClass')}</Link>}>
      <JoinInstructions code={code} instructions={t('joinInstructions')} />
      <p className="band" role="status">
        {t('studentCount', { count: memberCount })}
      </p>
    </Page>
  );
}
