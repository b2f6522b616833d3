import type { Credit } from '@seasick/core/api';
import type { TFunction } from 'i18next';

import { type Cell, createLinkCell, createTextCell } from './cells';

const OPEN_METEO = {
  url: 'https://open-meteo.com/',
  license: 'CC BY 4.0',
  licenseUrl: 'https://creativecommons.org/licenses/by/4.0/',
};

/** `credits` are the providers of the trip's fetched values. */
export function createCreditRows(t: TFunction, tripName: string, credits: Credit[]): Cell[][] {
  return [
    createRow(tripName),
    createRow(t('export.credits.madeWith', { appName: t('common.appName') })),
    createRow(t('export.credits.conventions')),
    ...credits.flatMap((credit) => createProviderRows(t, credit)),
  ];
}

/** CC BY requires the source, a link to the license, and a note of changes. */
function createProviderRows(t: TFunction, { name, url }: Credit): Cell[][] {
  const openMeteoRows = [
    createRow(t('export.credits.license', { license: OPEN_METEO.license }), OPEN_METEO.licenseUrl),
    createRow(t('export.credits.sources')),
  ];
  return [
    [],
    createRow(t('forecast.credit', { name }), url),
    ...(url === OPEN_METEO.url ? openMeteoRows : []),
    createRow(t('export.credits.changes', { column: t('export.columns.fetchedFields') })),
  ];
}

function createRow(text: string, url: string | null = null): Cell[] {
  return [createTextCell(text), createLinkCell(url)];
}
