import { randomBytes } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { GoogleCalendar, GoogleEvent, GoogleTask, GoogleTaskList } from './googleItems';
import { TIMEZONE, TODAY } from './time';

type UserOptions = {
  /** The app labels an account with a hosted domain "Work", and any other "Personal". */
  isWork?: boolean;
  /** In the primary calendar. */
  events?: GoogleEvent[];
  /** In the default task list. */
  tasks?: GoogleTask[];
  otherCalendars?: GoogleCalendar[];
  otherTaskLists?: GoogleTaskList[];
};

type DataSetSize = {
  calendars: number;
  taskLists: number;
  events: number;
  tasks: number;
  itemsPerDay: number;
};
type UserState = { calendars: GoogleCalendar[]; taskLists: GoogleTaskList[] };

/** `count` is 1 by default; -1 repeats the fault until it is cleared. `path` is a substring. */
type Fault = { status: number; reason?: string; count?: number; method?: string; path?: string };

const EVENTS_PATH = '/calendar/v3/calendars/primary/events';
const TASKS_PATH = '/tasks/v1/lists/@default/tasks';

function getId(resource: { id?: string } | undefined, title: string): string {
  if (!resource?.id) throw new Error(`The Google user has no item titled "${title}"`);
  return resource.id;
}

/** One user of the Google stand-in. Writes go to the primary calendar and the default list. */
export class GoogleUser {
  /** Calls Google's own paths as this user, unaffected by latency and faults. */
  readonly api: AxiosInstance;
  /** Calls the stand-in's control routes for this user, such as `/expire-sync-tokens`. */
  readonly control: AxiosInstance;

  constructor(
    origin: string,
    readonly email: string,
  ) {
    this.api = axios.create({
      baseURL: origin,
      proxy: false,
      headers: { Authorization: `Bearer dev:${email}`, 'X-Bypass-Faults': '1' },
    });
    this.control = axios.create({ baseURL: `${origin}/control/users/${email}`, proxy: false });
  }

  /** Lists the events of all calendars, without deleted ones. Series are not expanded. */
  async listEvents(): Promise<GoogleEvent[]> {
    const { data } = await this.control.get<UserState>('');
    return data.calendars
      .flatMap(({ events }) => events ?? [])
      .filter(({ status }) => status !== 'cancelled');
  }

  /** Lists the tasks of all lists, without deleted ones. */
  async listTasks(): Promise<GoogleTask[]> {
    const { data } = await this.control.get<UserState>('');
    return data.taskLists.flatMap(({ tasks }) => tasks ?? []).filter(({ deleted }) => !deleted);
  }

  async findEvent(summary: string): Promise<GoogleEvent | undefined> {
    return (await this.listEvents()).find((event) => event.summary === summary);
  }

  async findTask(title: string): Promise<GoogleTask | undefined> {
    return (await this.listTasks()).find((task) => task.title === title);
  }

  async createEvent(event: GoogleEvent): Promise<void> {
    await this.api.post(EVENTS_PATH, event);
  }

  async updateEvent(summary: string, changes: GoogleEvent): Promise<void> {
    await this.api.patch(
      `${EVENTS_PATH}/${getId(await this.findEvent(summary), summary)}`,
      changes,
    );
  }

  async createTask(task: GoogleTask): Promise<void> {
    await this.api.post(TASKS_PATH, task);
  }

  async updateTask(title: string, changes: GoogleTask): Promise<void> {
    await this.api.patch(`${TASKS_PATH}/${getId(await this.findTask(title), title)}`, changes);
  }

  async deleteTask(title: string): Promise<void> {
    await this.api.delete(`${TASKS_PATH}/${getId(await this.findTask(title), title)}`);
  }

  /** Lists the bodies of the PATCH requests that the server sent to Google for this user. */
  async listPatches(): Promise<object[]> {
    const { data } = await this.control.get<{ method: string; body: string }[]>('/requests');
    return data.filter(({ method }) => method === 'PATCH').map(({ body }) => JSON.parse(body));
  }

  async revokeAccess(): Promise<void> {
    await this.control.post('/revoke');
  }

  async setLatency(latencyMs: number): Promise<void> {
    await this.control.put('/settings', { latencyMs });
  }

  async addFault(fault: Fault): Promise<void> {
    await this.control.post('/faults', fault);
  }

  async clearFaults(): Promise<void> {
    await this.control.delete('/faults');
  }
}

/** Creates users with unique addresses, so that tests can share one server. */
export class FakeGoogle {
  constructor(private readonly origin: string) {}

  async createUser(options: UserOptions = {}): Promise<GoogleUser> {
    const { isWork, events, tasks, otherCalendars = [], otherTaskLists = [] } = options;
    const user = this.reserveUser(isWork ? 'work' : 'personal');
    await user.api.post('/control/users', {
      email: user.email,
      hostedDomain: isWork ? 'example.com' : undefined,
      timeZone: TIMEZONE,
      calendars: [{ entry: { primary: true }, events }, ...otherCalendars],
      taskLists: [{ list: { title: 'My Tasks' }, tasks }, ...otherTaskLists],
    });
    return user;
  }

  /** Has the data of the test login of that name, around `TODAY`. */
  async createDemoUser(profile: 'work' | 'personal' | 'empty'): Promise<GoogleUser> {
    const user = this.reserveUser(profile);
    await user.control.post('/demo', { profile, today: TODAY, timeZone: TIMEZONE });
    return user;
  }

  async createLargeUser(size: DataSetSize, seed = 1): Promise<GoogleUser> {
    const user = this.reserveUser('large');
    await user.control.post('/large', { ...size, seed, today: TODAY, timeZone: TIMEZONE });
    return user;
  }

  private reserveUser(name: string): GoogleUser {
    return new GoogleUser(this.origin, `${name}.${randomBytes(3).toString('hex')}@example.com`);
  }
}
