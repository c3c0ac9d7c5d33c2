declare module '*?url' {
  const url: string;
  export default url;
}

declare module 'react-native-web' {
  import type { ComponentType } from 'react';

  export const Linking: object;
  export const FlatList: ComponentType<Record<string, unknown>>;
  export const SectionList: ComponentType<Record<string, unknown>>;
}

declare module '*.css';
