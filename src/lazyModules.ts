// One late chunk: Metro moves whatever two chunks share into a third that loads before Home.
export * as screens from './navigation/lazyScreens';
export { createDeviceBackupLink } from './services/sync/deviceBackupLink';
export * as fileTasks from './store/files/fileTasks';
