import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';

/** Marks a field that the AI left empty. */
export function MissingChip(): ReactElement {
  return <Chip label="Not filled in" tone="warning" />;
}
