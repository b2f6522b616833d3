import type { Credit } from '@seasick/core/api';
import type { TFunction } from 'i18next';

import { BLANK_CELL, type Cell, createLinkCell, createTextCell } from './cells';

const OPEN_METEO = {
  url: 'https://open-meteo.com/',
  license: 'CC BY 4.0',
  licenseUrl: 'https://creativecommons.org/licenses/by/4.0/',
};

/** The credit sheet's only column. `credits` are the providers of the trip's fetched values. */
export function createCreditCells(t: TFunction, tripName: string, credits: Credit[]): Cell[] {
  return [
    createTextCell(tripName),
    createTextCell(t('export.credits.madeWith', { appName: t('common.appName') })),
    createTextCell(t('export.credits.conventions')),
    ...credits.flatMap((credit) => createProviderCells(t, credit)),
  ];
}

/** CC BY requires the source, a link to the license, and a note of changes. */
function createProviderCells(t: TFunction, { name, url }: Credit): Cell[] {
  const openMeteoCells = [
    createTextCell(t('export.credits.license', { license: OPEN_METEO.license })),
    createLinkCell(OPEN_METEO.licenseUrl),
    createTextCell(t('export.credits.sources')),
  ];
  return [
    BLANK_CELL,
    createTextCell(t('forecast.credit', { name })),
    createLinkCell(url),
    ...(url === OPEN_METEO.url ? openMeteoCells : []),
    createTextCell(t('export.credits.changes', { column: t('export.columns.fetchedFields') })),
  ];
}
