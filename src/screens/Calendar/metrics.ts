/** Shared by the grid and the rows above it, so that their columns line up. In points. */
export const HOUR_COLUMN_WIDTH = 58;
export const HOUR_HEIGHT = 60;
export const GRID_TOP_PADDING = 16;

/** On a narrower screen the month is abbreviated. */
export const MIN_WIDE_TOOLBAR_WIDTH = 375;
