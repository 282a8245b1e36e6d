export * from './nextOccurrence';
