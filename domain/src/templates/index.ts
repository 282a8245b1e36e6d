export * from './templateTasks';
