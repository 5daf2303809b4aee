import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { usePorts } from '../ports/PortsContext';
import type { Region } from '../ports/region';
import { createDateFormatter, DateFormatterContext, type DateFormatter } from '../ui/dateFormatter';

function createRegionalFormatter(region: Region): DateFormatter {
  const { locale, uses24HourClock } = region.getSettings();
  return createDateFormatter(locale, uses24HourClock);
}

/** The formatter is replaced on resume, because the phone's settings or time zone may have changed. */
export function DateFormatterProvider({ children }: { children: ReactNode }): ReactElement {
  const { region, lifecycle } = usePorts();
  const [formatter, setFormatter] = useState(() => createRegionalFormatter(region));
  useEffect(
    () => lifecycle.subscribe((state) => state === 'active' && setFormatter(createRegionalFormatter(region))),
    [region, lifecycle],
  );
  return <DateFormatterContext value={formatter}>{children}</DateFormatterContext>;
}
