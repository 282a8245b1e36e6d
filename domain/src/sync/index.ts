export * from './applyChange';
export * from './applyTaskChange';
export * from './change';
export * from './mergePatch';
export * from './successor';
