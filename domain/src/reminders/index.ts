export * from './reminderRules';
