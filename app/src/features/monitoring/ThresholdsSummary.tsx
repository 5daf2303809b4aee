import { metrics, type Thresholds } from '@handrail/contract';
import type { ReactElement } from 'react';
import { formatCount, formatPercent } from '../../ui/format';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { thresholdTitles } from './thresholdTitles';

/** The thresholds, for the people who may not edit them. */
export function ThresholdsSummary({ thresholds }: { thresholds: Thresholds }): ReactElement {
  return (
    <>
      {metrics.map((metric) => (
        <Section key={metric} title={thresholdTitles[metric]}>
          <ValueRow label="Warning" value={formatPercent(thresholds[metric].warning)} />
          <ValueRow label="Critical" value={formatPercent(thresholds[metric].critical)} />
        </Section>
      ))}
      <Section title={thresholdTitles.sustainedMinutes} footer="An admin can change these.">
        <ValueRow
          label="CPU or RAM must stay high for"
          value={formatCount(thresholds.sustainedMinutes, 'minute')}
        />
      </Section>
    </>
  );
}
