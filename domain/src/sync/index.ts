export * from './applyChange';
export * from './applyTaskChange';
export * from './authorizeChange';
export * from './change';
export * from './mergePatch';
export * from './projectAccess';
export * from './successor';
