export * from './csv';
export * from './documentHtml';
export type * from './exportDocument';
export * from './printDocument';
export * from './textLayout';
