import type { ReactElement, ReactNode } from 'react';

import type { Entry } from '@/lib/agenda';

import { EventRow } from './EventRow';
import { TaskRow } from './TaskRow';

type ItemRowProps = { entry: Entry; showsDate?: boolean; accessory?: ReactNode };

/** The row for an event or a task, in a list that mixes them. */
export function ItemRow({ entry, ...props }: ItemRowProps): ReactElement {
  const { item } = entry;
  if (item.kind === 'task') return <TaskRow task={item} {...props} />;
  return <EventRow entry={{ ...entry, item }} {...props} />;
}
