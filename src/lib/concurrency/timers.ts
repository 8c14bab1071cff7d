export type CancelTimer = () => void;

export type Timers = {
  schedule(callback: () => void, delayMs: number): CancelTimer;
};

export const systemTimers: Timers = {
  schedule(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
