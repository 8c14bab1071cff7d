import type { Instant } from './time';

export type Group = {
  id: string;
  name: string;
  color: string;
  createdAt: Instant;
  archived: boolean;
};
