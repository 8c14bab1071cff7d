import assert from 'node:assert/strict';

import type { ItemChanges } from '@/lib/items/types';
import type { Item } from '@/lib/model';

import type { FakeGoogle } from '../../../e2e/support/fakeGoogle';
import { createPhone, type Phone } from '../phone';
import type { Stack } from '../stack';

type UserOptions = Parameters<FakeGoogle['createUser']>[0];

/** Creates a Google user, and a phone that has finished its first sync of that user. */
export async function connectUser(
  { google, replicas }: Stack,
  options: UserOptions,
  timeZone?: string,
) {
  const user = await google.createUser(options);
  const phone = await createPhone(replicas[0]?.apiUrl ?? '', timeZone);
  await phone.connect(user.email);
  await phone.waitUntilIdle();
  return { user, phone, planner: phone.planner };
}

export async function getItem(phone: Phone, title: string): Promise<Item> {
  const matches = (await phone.listItems()).filter((item) => item.title === title);
  assert.equal(matches.length, 1, `Expected one item titled "${title}"`);
  return matches[0] as Item;
}

export async function editItem(phone: Phone, title: string, changes: ItemChanges): Promise<void> {
  await phone.planner.items.update(await getItem(phone, title), changes);
  await phone.waitUntilIdle();
}
