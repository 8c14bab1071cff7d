import { setTimeout as sleep } from 'node:timers/promises';

import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;
const STEP_INTERVAL_MS = 16;

export type DragOptions = {
  deltaX?: number;
  deltaY?: number;
  /** Where the touch starts, as fractions of the target's size. The center by default. */
  origin?: { x: number; y: number };
  /** How long the finger rests before it moves, for a long press. */
  holdMs?: number;
  /** False leaves the finger down, to show a gesture halfway. */
  shouldRelease?: boolean;
};

/** Drags with real touch events. A mouse drag would also press the target. */
export async function drag(target: Locator, options: DragOptions): Promise<void> {
  const {
    deltaX = 0,
    deltaY = 0,
    origin = { x: 0.5, y: 0.5 },
    holdMs = 0,
    shouldRelease = true,
  } = options;
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`The drag target is not visible: ${target}`);

  const x = box.x + box.width * origin.x;
  const y = box.y + box.height * origin.y;
  const session = await target.page().context().newCDPSession(target.page());

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await sleep(holdMs);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const progress = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + deltaX * progress, y: y + deltaY * progress }],
    });
    await sleep(STEP_INTERVAL_MS);
  }
  if (shouldRelease)
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipe(target: Locator, direction: 'left' | 'right'): Promise<void> {
  const isRight = direction === 'right';
  await drag(target, { deltaX: isRight ? 220 : -220, origin: { x: isRight ? 0.2 : 0.8, y: 0.5 } });
}
