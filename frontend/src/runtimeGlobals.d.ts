// Globals that the app's runtime has and React Native's types omit.

declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

/** The bundler inlines the value. */
declare const process: { env: { NODE_ENV: 'development' | 'production' | 'test' } };
