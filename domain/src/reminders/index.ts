export * from './pushMessage';
export * from './reminderRules';
