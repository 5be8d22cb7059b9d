// This entry point imports neither React nor Jest, so it also runs in plain Node.
export * from './TestDevice';
