/** The subject is `{clock, advanceTime, setTimeMs}`, with `clock` in the Europe/London zone. */
export const clockContract = {
  'keeps monotonic time and its boot id when the wall clock is changed'(
    { clock, advanceTime, setTimeMs },
    expect,
  ) {
    const startTimeMs = clock.getMonotonicTimeMs();
    const bootId = clock.getBootId();
    setTimeMs(5000);
    advanceTime(250);
    expect(clock.getTimeMs()).toBe(5250);
    expect(clock.getMonotonicTimeMs() - startTimeMs).toBe(250);
    expect(clock.getBootId()).toBe(bootId);
  },

  'reports the UTC offset that applies on the given date'({ clock }, expect) {
    expect(clock.getUtcOffsetS(Date.parse('2026-01-15'))).toBe(0);
    expect(clock.getUtcOffsetS(Date.parse('2026-07-15'))).toBe(3600);
  },
};
