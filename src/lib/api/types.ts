import type { components } from './schema';

export type Schemas = components['schemas'];

export type RemoteItem = Schemas['RemoteEvent'] | Schemas['RemoteTask'];
