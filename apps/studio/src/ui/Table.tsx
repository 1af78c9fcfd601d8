import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadCsv, type CsvRow } from '../files/downloads';

/** Scrolls horizontally, by keyboard too, when it is wider than the page. */
export function Table({
  label,
  headings,
  children,
}: PropsWithChildren<{ label: string; headings: ReactNode[] }>): ReactElement {
  return (
    <div className="table" role="region" aria-label={label} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {headings.map((heading, index) => (
              <th key={index} scope="col">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}

export function ExportButton({ title, rows }: { title: string; rows: CsvRow[] }): ReactElement {
  const { t } = useTranslation();
  return <button onClick={() => downloadCsv(title, rows)}>{t('exportCsv')}</button>;
}
