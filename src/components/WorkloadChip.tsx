import type { ReactElement } from 'react';

import type { Workload } from '@/lib/agenda';
import { formatHours } from '@/lib/text';

import { Chip } from './Chip';

export const WORKLOAD_LEVELS = {
  light: { label: 'Light', tone: 'primary', barClass: 'bg-primary' },
  moderate: { label: 'Moderate', tone: 'warning', barClass: 'bg-warning-bar' },
  heavy: { label: 'Heavy', tone: 'danger', barClass: 'bg-danger' },
} as const;

type WorkloadChipProps = { workload: Workload; showsHours?: boolean };

export function WorkloadChip({ workload, showsHours = false }: WorkloadChipProps): ReactElement {
  const { label, tone } = WORKLOAD_LEVELS[workload.level];
  const hasHours = showsHours && workload.totalHours > 0;
  return (
    <Chip tone={tone} label={hasHours ? `${label} · ${formatHours(workload.totalHours)}` : label} />
  );
}
