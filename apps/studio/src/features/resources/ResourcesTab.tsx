import { endpoints, type ClassResource } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/requests';
import { downloadCsv, downloadFile } from '../../files/downloads';
import { ItemList, ItemRow } from '../../ui/ItemList';
import { RequestError } from '../../ui/RequestStatus';
import type { ClassProps } from '../../common/classes/classContext';
import { DeleteItemButton } from '../../common/classes/DeleteItemButton';
import { ResourceForms } from './ResourceForms';

function ResourceRow({
  classId,
  resource: { id, title, summary },
}: {
  classId: string;
  resource: ClassResource;
}): ReactElement {
  const { t } = useTranslation();
  const download = useApiMutation(async (api) => {
    if (summary.kind === 'file') {
      downloadFile(summary.fileName, new Uint8Array(await api.download(endpoints.getResourceFile, { classId, id })));
    } else {
      const { words } = await api.call(endpoints.getWordList, { classId, id });
      downloadCsv(title, [[t('spanish'), t('meaning')], ...words.map(({ es, meaning }) => [es, meaning])]);
    }
  });
  const action = <DeleteItemButton kind="resource" classId={classId} id={id} title={title} />;

  if (summary.kind === 'link') {
    return (
      <ItemRow detail={summary.url} action={action}>
        <a href={summary.url} target="_blank" rel="noreferrer">
          {title}
        </a>
      </ItemRow>
    );
  }
  return (
    <ItemRow
      detail={summary.kind === 'file' ? summary.fileName : t('wordCount', { count: summary.wordCount })}
      action={action}
    >
      <button className="link" aria-busy={download.isPending} onClick={() => download.mutate()}>
        {title}
      </button>
      <RequestError error={download.error} />
    </ItemRow>
  );
}

export function ResourcesTab({ schoolClass: { id: classId, resources } }: ClassProps): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="band columns">
      <ResourceForms classId={classId} />
      <ItemList title={t('sharedWithClass')} emptyText={t('noResources')}>
        {resources.map((resource) => (
          <ResourceRow key={resource.id} classId={classId} resource={resource} />
        ))}
      </ItemList>
    </div>
  );
}
