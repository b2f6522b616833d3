import type { Language } from '@seasick/core';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useState } from 'react';

import { type Catalog, ENGLISH_CATALOG } from '../i18n/catalog';
import { type Services, useServices } from '../services/services';

export interface LoadedCatalog {
  language: Language;
  catalog: Catalog;
}

const ENGLISH: LoadedCatalog = { language: 'en', catalog: ENGLISH_CATALOG };

export function getCatalogQuery(
  { readCatalog }: Services,
  language: Language,
): UseQueryOptions<LoadedCatalog> {
  const queryKey = ['catalog', language];
  return language === 'en'
    ? { queryKey, queryFn: () => ENGLISH, initialData: ENGLISH }
    : { queryKey, queryFn: async () => ({ language, catalog: await readCatalog(language) }) };
}

/**
 * While `language` loads, this returns the previous language, or undefined at start-up. If the
 * read fails, it returns English.
 */
export function useCatalog(language: Language): LoadedCatalog | undefined {
  const { data, isError } = useQuery(getCatalogQuery(useServices(), language));
  const [previousCatalog, setPreviousCatalog] = useState(data);
  const currentCatalog = data ?? (isError ? ENGLISH : previousCatalog);
  if (currentCatalog !== previousCatalog) setPreviousCatalog(currentCatalog);
  return currentCatalog;
}
