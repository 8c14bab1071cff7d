import { setTimeout as sleep } from 'node:timers/promises';

import { isApiError } from '@/lib/api/errors';
import { MINUTE_MS } from '@/lib/date';

import type { FakeGoogle, GoogleUser } from '../../e2e/support/fakeGoogle';
import { type FinalState, findViolations } from './checks';
import { createEditors } from './editors';
import { createPhone, type Phone } from './phone';
import { describePhoneItem, listGoogleItems } from './snapshot';
import type { Replica } from './stack';
import type { Action, Schedule } from './steps';

const MAX_RECOVERY_ROUND_COUNT = 10;

type Simulation = {
  user: GoogleUser;
  replica: Replica;
  phones: [Phone, Phone];
  editors: ReturnType<typeof createEditors>;
};

export type ScheduleResult = { violations: string[]; editCount: number; failedEditCount: number };

async function reconnectIfNeeded(phone: Phone, user: GoogleUser): Promise<void> {
  const [account] = await phone.planner.accounts.list();
  if (account?.status !== 'needs_reauth') return;
  await phone.connect(user.email).catch((error: unknown) => {
    if (!isApiError(error, 'network')) throw error;
  });
}

function performAction({ user, replica, phones, editors }: Simulation, action: Action): unknown {
  const phone = phones['phoneIndex' in action ? action.phoneIndex : 0];
  switch (action.type) {
    case 'createOnPhone':
      return editors.createOnPhone(phone, action);
    case 'editOnPhone':
      return editors.editOnPhone(phone, action);
    case 'deleteOnPhone':
      return editors.deleteOnPhone(phone, action);
    case 'restoreEdit':
      return editors.restoreEdit(phone, action);
    case 'createInGoogle':
      return editors.createInGoogle(action.kind);
    case 'editInGoogle':
      return editors.editInGoogle(action);
    case 'deleteInGoogle':
      return editors.deleteInGoogle(action);
    case 'refresh':
      return void phone.planner.sync.syncAll();
    case 'advanceClock':
      return phones.forEach(({ clock }) => clock.advance(action.seconds * 1000));
    case 'setOnline':
      return phone.setOnline(action.isOnline);
    case 'failNetwork':
      return phone.network.faults.push({ type: action.faultType, path: action.path });
    case 'failGoogle': {
      const { status, method, path, count, isAfterWrite } = action;
      // Google refuses a request with 401 or 429 before it does anything.
      const afterWrite = isAfterWrite && status !== 401 && status !== 429;
      return user.control.post('/faults', { status, method, path, count, afterWrite });
    }
    case 'expireSyncTokens':
      return user.control.post('/expire-sync-tokens');
    case 'expireAccessTokens':
      return user.control.post('/expire-access-tokens');
    case 'revokeAccess':
      return user.revokeAccess();
    case 'reconnect':
      return reconnectIfNeeded(phone, user);
    case 'restartApp':
      return phone.restart();
    case 'restartServer':
      return replica.restart();
  }
}

async function waitUntilIdle({ phones }: Simulation): Promise<void> {
  await Promise.all(phones.map((phone) => phone.waitUntilIdle()));
}

async function isRecovered({ planner }: Phone): Promise<boolean> {
  const [account] = await planner.accounts.list();
  const hasFailure = Object.keys(planner.sync.status.getState().failures).length > 0;
  return (
    account?.status === 'active' && !hasFailure && (await planner.activity.countPending()) === 0
  );
}

/** Only the app's own timers start syncs here, so a retry that is never scheduled is found. */
async function runPeriodicSync(simulation: Simulation): Promise<void> {
  simulation.phones.forEach(({ clock }) => clock.advance(5 * MINUTE_MS));
  await waitUntilIdle(simulation);
}

/** Ends the faults and lets time pass. Returns false if a phone never finishes its work. */
async function recoverFromFaults(simulation: Simulation): Promise<boolean> {
  const { user, phones } = simulation;
  await user.clearFaults();
  for (const phone of phones) {
    phone.network.faults = [];
    phone.setOnline(true);
  }
  await waitUntilIdle(simulation);

  let wasRecovered = false;
  for (let round = 0; round < MAX_RECOVERY_ROUND_COUNT; round += 1) {
    for (const phone of phones) await reconnectIfNeeded(phone, user);
    await runPeriodicSync(simulation);
    const areRecovered = (await Promise.all(phones.map(isRecovered))).every(Boolean);
    // The second clean round delivers what the other phone sent during the first.
    if (areRecovered && wasRecovered) return true;
    wasRecovered = areRecovered;
  }
  return false;
}

async function readFinalState({ user, phones, editors }: Simulation): Promise<FinalState> {
  const phoneStates = phones.map(async (phone) => ({
    items: (await phone.listItems()).map(describePhoneItem),
    activity: await phone.planner.activity.list(),
  }));
  return {
    edits: editors.edits,
    google: await listGoogleItems(user),
    phones: await Promise.all(phoneStates),
  };
}

/** Runs `schedule` for a new Google user with two phones. */
export async function runSchedule(
  google: FakeGoogle,
  replica: Replica,
  schedule: Schedule,
): Promise<ScheduleResult> {
  const user = await google.createUser();
  const phones = await Promise.all([createPhone(replica.apiUrl), createPhone(replica.apiUrl)]);
  const simulation: Simulation = { user, replica, phones, editors: createEditors(user, phones) };
  try {
    for (const kind of ['task', 'task', 'event'] as const)
      await simulation.editors.createInGoogle(kind);
    await Promise.all(phones.map((phone) => phone.connect(user.email)));
    await waitUntilIdle(simulation);
    await user.control.put('/settings', schedule.googleSettings);

    for (const { action, pauseMs } of schedule.steps) {
      await performAction(simulation, action);
      await (pauseMs === null ? waitUntilIdle(simulation) : sleep(pauseMs));
    }

    const hasRecovered = await recoverFromFaults(simulation);
    const state = await readFinalState(simulation);
    return {
      violations: hasRecovered
        ? findViolations(state)
        : ['stuck: a phone still has work after the faults stopped'],
      editCount: state.edits.length,
      failedEditCount: state.phones.flatMap((phone) => phone.activity).length,
    };
  } finally {
    phones.forEach((phone) => phone.close());
    await user.control.delete('');
  }
}
