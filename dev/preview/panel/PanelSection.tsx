import type { ReactElement, ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  /** Shown beside the title unless it is zero. */
  count?: number;
  open?: boolean;
  children: ReactNode;
}

export function PanelSection({ title, count = 0, open, children }: PanelSectionProps): ReactElement {
  return (
    <details className="section" open={open}>
      <summary>
        {title} {count > 0 && <span className="count">{count}</span>}
      </summary>
      <div className="fields">{children}</div>
    </details>
  );
}
