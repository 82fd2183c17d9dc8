/** Starts fake timers at a fixed local time, so that dates in assertions are constant. */
export const installFakeClock = () =>
  jest.useFakeTimers({now: new Date(2027, 0, 9, 10)});
