const JANUARY_OFFSET_MINUTES = {
  'Australia/Sydney': -660,
  'Australia/Perth': -480,
  'America/Los_Angeles': 480,
};

test('runs in the time zone of its Jest project', () => {
  const offsetMinutes = new Date(2027, 0, 8).getTimezoneOffset();

  expect(offsetMinutes).toBe(JANUARY_OFFSET_MINUTES[globalThis.TIME_ZONE]);
});
