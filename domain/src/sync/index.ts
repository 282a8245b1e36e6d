export * from './applyChange';
export * from './applyTaskChange';
export * from './authorizeChange';
export * from './change';
export * from './mergePatch';
export { parseChangeDraft } from './preconditions';
export * from './projectAccess';
export * from './successor';
