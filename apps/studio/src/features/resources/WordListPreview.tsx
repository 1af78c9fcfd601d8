import { MAX_LIST_CELL_LENGTH, MAX_LIST_WORD_COUNT } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Table } from '../../ui/Table';
import type { ParsedWordList } from '@coach/lists';

const MAX_SHOWN_WORD_COUNT = 100;
const MAX_QUOTED_LENGTH = 60;

export function WordListPreview({ words, problems }: ParsedWordList): ReactElement {
  const { t } = useTranslation();
  const hasErrors = problems.some(({ cause }) => cause !== 'title');
  return (
    <div className="stack">
      {words.length > MAX_LIST_WORD_COUNT && (
        <p role="alert" className="notice error">
          {t('tooManyWords', { length: words.length, limit: MAX_LIST_WORD_COUNT })}
        </p>
      )}
      {problems.length > 0 && (
        <div className={hasErrors ? 'notice error' : 'notice'}>
          <strong role="status">{t('skippedRows', { count: problems.length })}</strong>
          <ul className="preview" tabIndex={0}>
            {problems.slice(0, MAX_LIST_WORD_COUNT).map(({ rowNumber, cause, text }) => (
              <li key={rowNumber}>
                {t('rowText', { rowNumber, text: text.slice(0, MAX_QUOTED_LENGTH) })}{' '}
                {t(`${cause}Row`, { limit: MAX_LIST_CELL_LENGTH })}
              </li>
            ))}
          </ul>
        </div>
      )}
      {words.length > 0 && (
        <div className="preview">
          <Table label={t('preview')} headings={[t('spanish'), t('meaning')]}>
            {words.slice(0, MAX_SHOWN_WORD_COUNT).map(({ es, meaning }, index) => (
              <tr key={index}>
                <td lang="es">{es}</td>
                <td>{meaning}</td>
              </tr>
            ))}
          </Table>
        </div>
      )}
      {words.length > MAX_SHOWN_WORD_COUNT && (
        <p className="caption">{t('previewLimit', { limit: MAX_SHOWN_WORD_COUNT })}</p>
      )}
    </div>
  );
}
