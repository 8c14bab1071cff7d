import type { EventEntry } from '@/components/EventRow';
import { buildTimeline, type DayAgenda, type Entry } from '@/lib/agenda';
import type { Instant, Interval, PlainDate, Task } from '@/lib/model';
import { formatItemCounts } from '@/lib/text';

export const OLDER_OVERDUE_KEY = 'olderOverdue';
export const UNDATED_KEY = 'undated';
const DONE_KEY = 'done';

/** `syncing` and `syncInterrupted`: a first sync is unfinished, so an empty day may not be empty. */
export type DayStatus =
  'ready' | 'syncing' | 'syncInterrupted' | 'loading' | 'notDownloaded' | 'error';

export type DashboardContent = {
  today: PlainDate;
  agenda: DayAgenda;
  status: DayStatus;
  focus: Entry | null;
  carriedOver: Task[];
  /** `tasks` is loaded only while the section is expanded. */
  olderOverdue: { count: number; tasks: Task[] };
  undated: { count: number; tasks: Task[] };
  upcoming: { agenda: DayAgenda; status: DayStatus }[];
};

type CardRow = { key: string } & (
  | { type: 'event'; entry: EventEntry }
  | { type: 'task'; task: Task; showsDate: boolean }
  | { type: 'gap'; date: PlainDate; interval: Interval }
  | { type: 'now' }
  | { type: 'section'; title: string; count: number; isExpanded: boolean }
  | { type: 'day'; agenda: DayAgenda; status: DayStatus; isExpanded: boolean }
  | { type: 'emptyWeek'; status: DayStatus }
);

export type PositionedRow = CardRow & { isFirst: boolean; isLast: boolean; hasDivider: boolean };

export type DashboardRow =
  | PositionedRow
  | ({ key: string } & (
      | { type: 'header'; title: string; detail: string }
      | { type: 'carriedOverHeader'; tasks: Task[] }
      | { type: 'focus'; entry: Entry; date: PlainDate }
      | { type: 'status'; status: DayStatus }
      | { type: 'spacer' }
    ));

function createCard(rows: CardRow[]): DashboardRow[] {
  return rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
    hasDivider: row.type !== 'now' && rows[index - 1]?.type !== 'now',
  }));
}

/** A card under `header`, or under a spacer when there is none. Nothing when `rows` is empty. */
function createSection(header: DashboardRow | null, rows: CardRow[]): DashboardRow[] {
  const [firstRow] = rows;
  if (!firstRow) return [];
  return [header ?? { type: 'spacer', key: `spacer/${firstRow.key}` }, ...createCard(rows)];
}

function createHeader(title: string, detail: string): DashboardRow {
  return { type: 'header', key: `header/${title}`, title, detail };
}

// An item can be in two sections at once, so its key includes the section's.
function createTaskRows(sectionKey: string, tasks: Task[], showsDate = false): CardRow[] {
  return tasks.map((task) => ({ type: 'task', key: `${sectionKey}/${task.id}`, task, showsDate }));
}

function createTimelineRows(agenda: DayAgenda, now: Instant): CardRow[] {
  return buildTimeline(agenda, now).map((row): CardRow => {
    const key = `timeline/${row.key}`;
    if (row.kind === 'now') return { type: 'now', key };
    if (row.kind === 'gap') return { type: 'gap', key, date: agenda.date, interval: row.interval };
    return { type: 'event', key, entry: row.entry };
  });
}

function createUpcomingDayRows(
  { agenda, status }: DashboardContent['upcoming'][number],
  expandedKeys: ReadonlySet<string>,
): CardRow[] {
  const isExpanded = expandedKeys.has(agenda.date);
  const dayRow: CardRow = { type: 'day', key: agenda.date, agenda, status, isExpanded };
  if (!isExpanded) return [dayRow];

  const eventRows = [...agenda.allDayEvents, ...agenda.timedEvents].map((entry): CardRow => ({
    type: 'event',
    key: `${agenda.date}/${entry.item.id}`,
    entry,
  }));
  return [dayRow, ...eventRows, ...createTaskRows(agenda.date, agenda.openTasks)];
}

/** One row stands for all days when each would say the same. */
function createUpcomingRows(
  days: DashboardContent['upcoming'],
  expandedKeys: ReadonlySet<string>,
): CardRow[] {
  const [firstDay] = days;
  if (!firstDay) return [];
  const isEmptyWeek = days.every(
    ({ agenda, status }) =>
      status === firstDay.status && agenda.eventCount + agenda.openTasks.length === 0,
  );
  if (isEmptyWeek) return [{ type: 'emptyWeek', key: 'emptyWeek', status: firstDay.status }];
  return days.flatMap((day) => createUpcomingDayRows(day, expandedKeys));
}

/** Flattens the Dashboard's sections into the rows of one virtualized list. */
export function buildDashboardRows(
  content: DashboardContent,
  expandedKeys: ReadonlySet<string>,
  now: Instant,
  completingTasks: ReadonlySet<Task> = new Set(),
): DashboardRow[] {
  const { today, agenda, status, focus, upcoming } = content;
  const { eventCount, completedTasks } = agenda;
  const carriedOver = content.carriedOver.filter((task) => !completingTasks.has(task));
  const openTasks = agenda.openTasks.filter((task) => !completingTasks.has(task));
  const isToday = agenda.date === today;
  const isEmpty = eventCount + openTasks.length === 0;
  const statusRow: DashboardRow = { type: 'status', key: 'status', status };
  if (status === 'error') return [statusRow];

  function createCollapsibleRows(
    key: string,
    title: string,
    { count, tasks }: DashboardContent['undated'],
  ): CardRow[] {
    if (count === 0) return [];
    const isExpanded = expandedKeys.has(key);
    const taskRows = isExpanded ? createTaskRows(key, tasks, key === OLDER_OVERDUE_KEY) : [];
    return [{ type: 'section', key, title, count, isExpanded }, ...taskRows];
  }

  const rows: DashboardRow[] = [];
  if (focus) rows.push({ type: 'focus', key: 'focus', entry: focus, date: agenda.date });
  if (isToday) {
    rows.push(
      ...createSection(
        carriedOver.length > 0
          ? { type: 'carriedOverHeader', key: 'carriedOver', tasks: carriedOver }
          : null,
        [
          ...createTaskRows('carriedOver', carriedOver, true),
          ...createCollapsibleRows(OLDER_OVERDUE_KEY, 'Overdue (older)', content.olderOverdue),
        ],
      ),
    );
  }
  if (isEmpty || status === 'loading' || status === 'notDownloaded') rows.push(statusRow);

  const dayHeader = createHeader(
    isToday ? 'Today' : 'Schedule',
    formatItemCounts(eventCount, openTasks.length),
  );
  const tasksHeader =
    eventCount > 0 ? createHeader('Tasks', `${openTasks.length} open`) : dayHeader;
  return [
    ...rows,
    ...createSection(dayHeader, createTimelineRows(agenda, now)),
    ...createSection(isEmpty ? null : tasksHeader, [
      ...createTaskRows('tasks', openTasks),
      ...createCollapsibleRows(DONE_KEY, 'Done', {
        count: completedTasks.length,
        tasks: completedTasks,
      }),
    ]),
    ...createSection(
      createHeader('Coming up', 'Next 7 days'),
      createUpcomingRows(upcoming, expandedKeys),
    ),
    ...createSection(null, createCollapsibleRows(UNDATED_KEY, 'No date', content.undated)),
  ];
}
