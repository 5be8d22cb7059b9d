export type { RequestErrorCode } from '@/services/api/requestErrors';
export { normalizeServerAddress } from '@/services/api/serverAddress';
export type { ServiceAdapters } from '@/services/AppServices';
export type { Result, SaveErrorCode, SaveResult } from '@/services/result';
export type { SoloLabArchive } from '@/services/session/soloLabArchive';
export type { SoloUploadStatus } from '@/services/storage/DeviceStorage';

export * from './accountThunks';
export * from './createAppStore';
export * from './documentThunks';
export * from './labSelectors';
export * from './labThunks';
export * from './outboxThunks';
export * from './requestThunks';
export type { RootState, SessionState, SessionStatus } from './rootState';
export * from './sessionSelectors';
export * from './sessionThunks';
export * from './syncSelectors';
export type { RequestResult, StorageResult } from './thunkResults';
