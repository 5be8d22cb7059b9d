import { formatZonedTime, getDayStart, isTimeZoneValid, parseZonedTime } from '..';
import { renameLab, setLabTimeZone } from '../../members';
import { getLab } from '../../state';
import { TestLab } from '../../testing';

it.each([
  ['Europe/Berlin', true],
  ['Europe/Nowhere', false],
])('validates the time zone %s as %s', (timeZone, expected) => {
  expect(isTimeZoneValid(timeZone)).toBe(expected);
});

it('converts a local time to a timestamp', () => {
  expect(parseZonedTime('2027-01-08T14:30:00', 'Asia/Kolkata')).toBe('2027-01-08T09:00:00.000Z');
});

describe('on a system in America/Denver with old time zone data', () => {
  const UNSUPPORTED_NAMES = ['Europe/Kyiv', 'America/Ciudad_Juarez'];
  const { DateTimeFormat } = Intl;

  beforeEach(() => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (UNSUPPORTED_NAMES.includes(options?.timeZone)) throw new RangeError('Invalid timeZone');
      return new DateTimeFormat(locale, { timeZone: 'America/Denver', ...options });
    });
  });
  afterEach(() => jest.restoreAllMocks());

  it('formats a time in a renamed zone', () => {
    expect(formatZonedTime('2027-07-01T12:00:00.000Z', 'Europe/Kyiv', 'HH:mm')).toBe('15:00');
  });

  it('finds the start of a day in a renamed zone', () => {
    expect(getDayStart('2027-01-08', 'Europe/Kyiv')).toBe('2027-01-07T22:00:00.000Z');
  });

  it("uses the system's zone for one without an equivalent name", () => {
    const time = formatZonedTime('2027-07-01T12:00:00.000Z', 'America/Ciudad_Juarez', 'HH:mm');

    expect(time).toBe('06:00');
  });

  it('accepts an edit of a lab in a renamed zone', () => {
    const lab = new TestLab();
    lab.runCommand(setLabTimeZone, { timeZone: 'Europe/Kyiv' });

    lab.runCommand(renameLab, { name: 'Kyiv Fish Facility' });

    expect(getLab(lab.state).name).toBe('Kyiv Fish Facility');
  });
});
