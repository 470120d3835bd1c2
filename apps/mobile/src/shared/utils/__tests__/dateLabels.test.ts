import { createTimeFormat, formatDayLabel } from '../dateLabels';

describe('formatDayLabel', () => {
  const now = new Date('2027-01-20T00:05').getTime();

  it.each([
    ['2027-01-20T00:00', 'Today'],
    ['2027-01-19T23:59', 'Yesterday'],
    ['2027-01-18T12:00', 'Monday'],
    ['2027-01-14T12:00', 'Thursday'],
    ['2027-01-13T12:00', 'Wed, January 13'],
    ['2026-12-31T12:00', 'December 31, 2026'],
    ['2027-01-21T12:00', 'Thu, January 21'],
  ])('labels %s as "%s" on 20 January 2027', (localTime, expectedLabel) => {
    expect(formatDayLabel(new Date(localTime).getTime(), now, 'en-US')).toBe(expectedLabel);
  });

  it('orders the date parts by locale', () => {
    const timestamp = new Date('2026-12-31T12:00').getTime();

    expect(formatDayLabel(timestamp, now, 'en-GB')).toBe('31 December 2026');
  });
});

describe('createTimeFormat', () => {
  it.each([
    ['en-US', true, /^18:47$/],
    ['en-GB', false, /^6:47\spm$/],
    ['en-US', null, /^6:47\sPM$/],
    ['de-DE', null, /^18:47$/],
  ])('formats for locale %s with uses24HourClock %s', (locale, uses24HourClock, expectedTime) => {
    const timeFormat = createTimeFormat(locale, uses24HourClock);

    expect(timeFormat.format(new Date('2027-01-20T18:47'))).toMatch(expectedTime);
  });

  it('formats the hour after midnight as 00 on a 24-hour clock', () => {
    expect(createTimeFormat('en-US', true).format(new Date('2027-01-20T00:05'))).toBe('00:05');
  });
});
