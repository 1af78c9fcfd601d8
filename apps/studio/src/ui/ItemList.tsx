import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

interface ItemListProps {
  title: string;
  emptyText?: string;
  children: ReactElement[];
}

export function ItemList({ title, emptyText, children }: ItemListProps): ReactElement {
  return (
    <section className="stack">
      <h2>{title}</h2>
      {children.length > 0 ? <ul className="rows">{children}</ul> : <p className="muted">{emptyText}</p>}
    </section>
  );
}

export function ItemRow({
  detail,
  action,
  children,
}: PropsWithChildren<{ detail?: string; action: ReactNode }>): ReactElement {
  return (
    <li className="row">
      <div>
        {children}
        {detail && <p className="caption">{detail}</p>}
      </div>
      {action}
    </li>
  );
}
