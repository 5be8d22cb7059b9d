export * from './calendarDates';
export * from './timeZones';
