afterEach(() => jest.useRealTimers());

/** Sets the date of the phone and the server, which keeps running. Timers stay real, because pg needs them. */
export function startClockAt(timestamp: string) {
  jest.useFakeTimers({
    now: Date.parse(timestamp),
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}
