export * from './dates';
export * from './quantities';
export * from './taskTotals';
