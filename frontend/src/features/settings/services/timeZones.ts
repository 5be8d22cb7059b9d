import { createSearch, sortByText } from '@tankside/domain/search';
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

type TimeZoneOption = Pick<
  RawTimeZone,
  'name' | 'alternativeName' | 'countryName' | 'mainCities' | 'group'
>;

const UTC_OPTION: TimeZoneOption = {
  name: 'UTC',
  alternativeName: 'Coordinated Universal Time',
  countryName: '',
  mainCities: [],
  group: ['UTC', 'Etc/UTC'],
};

/** Returns `America/New York` for `America/New_York`. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

const TIME_ZONE_OPTIONS: readonly TimeZoneOption[] = [UTC_OPTION, ...rawTimeZones];

const searchOptions = createSearch<TimeZoneOption>((option) => [
  ...option.mainCities,
  option.countryName,
  option.alternativeName,
  ...option.group.map(formatTimeZone),
]);

/** An option stands for a group of zones with the same clock, former names included. */
export function findTimeZoneOption(timeZone: string): TimeZoneOption | undefined {
  return TIME_ZONE_OPTIONS.find((option) => option.group.includes(timeZone));
}

/** Searches by zone, city and country. `currentOption` precedes the other equally good matches. */
export function searchTimeZones(query: string, currentOption?: TimeZoneOption): TimeZoneOption[] {
  const options = sortByText(TIME_ZONE_OPTIONS, (option) =>
    option === currentOption ? '' : option.name,
  );
  return searchOptions(options, query);
}
