export * from './nextOccurrence';
export * from './previewDeadlines';
export * from './reschedule';
