export * from './calendarDate';
export * from './deadline';
export * from './reminder';
export * from './zoneConverter';
