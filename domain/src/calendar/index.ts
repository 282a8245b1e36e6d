export * from './calendarDays';
export * from './timeline';
