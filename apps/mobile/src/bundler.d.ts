declare module '*.png' {
  import type { ImageSourcePropType } from 'react-native';

  const source: ImageSourcePropType;
  export default source;
}

declare namespace NodeJS {
  interface ProcessEnv {
    /** Metro inlines these values at build time. */
    [name: `EXPO_PUBLIC_${string}`]: string | undefined;
  }
}
