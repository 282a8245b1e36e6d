export * from './recordHooks';
export * from './syncHooks';
export * from './timeHooks';
export * from './useAsyncAction';
export * from './useServerAction';
export * from './useServerQuery';
export * from './useSession';
export * from './useWorkspace';
