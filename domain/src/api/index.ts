export * from './authSchemas';
export * from './errors';
export * from './files';
export * from './historySchemas';
export * from './invitationSchemas';
export * from './limits';
export * from './statsSchemas';
export * from './syncSchemas';
