export { drag, swipe } from './gestures';
export { buildAllDayEvent, buildEvent, buildTask } from './googleItems';
export { defineScene } from './scene';
export { test } from './test';
export { toDateTime, TODAY, TOMORROW, YESTERDAY } from './time';
export { expect } from '@playwright/test';
