export * from './measureFrame';
