export * from './dates';
export * from './quantities';
