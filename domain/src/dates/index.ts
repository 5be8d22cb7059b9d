export * from './calendarDates';
