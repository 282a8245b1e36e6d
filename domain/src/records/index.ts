export * from './account';
export * from './entities';
export * from './fields';
export * from './limits';
export * from './project';
export * from './task';
export * from './template';
