import type { Schemas } from '@/lib/api/types';
import type { Instant, Priority } from '@/lib/model';

/** The draft under review: the server's answer with whatever the user has changed since. */
export type Draft = Schemas['Draft'] & {
  /** Also the id of the item that the draft is saved as. */
  id: string;
  inputText: string;
  createdAt: Instant;
  location: string;
  /** Null until the user chooses another calendar or list than the default. */
  sourceId: string | null;
  groupId: string | null;
  priority: Priority;
};
