import type { Catalog } from './catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Omit<Catalog, 'countries' | 'native'> };
  }
}
