import type { MultiPolygon } from 'geojson';

import { MAX_ZOOM, PLACE_KINDS, type PlaceKind } from '../../../packages/core/src/geo';
import type { Position } from '../../../packages/core/src/position';
import { readSettlements, readNewerSettlements, type Settlement } from './geonames';
import { createPositionIndex, type PositionIndex } from './position-index';

export interface Place extends Position {
  name: string;
  aliases: string[];
  kind: PlaceKind;
  country: string | null;
  region: string | null;
  /** The label is not shown at a lower level, even where it would fit. */
  minLabelLevel: number;
}

const ABANDONED_CODES = new Set(['PPLH', 'PPLQ', 'PPLW', 'PPLCH']);
const DISTRICT_CODES = new Set(['PPLX', 'PPLA5']);
const COASTAL_DISTANCE_KM = 15;
const WATERFRONT_DISTANCE_KM = 3;
/** A city this large reaches the water even if its center does not. */
const MIN_CITY_POPULATION = 100_000;
const MIN_INLAND_POPULATION = 5000;
/** Many villages have no recorded population. */
const MIN_RANKED_POPULATION = 500;
const SUBURB_DISTANCE_KM = 5;
const SUBURB_POPULATION_RATIO = 10;
const CORRECTION_DISTANCE_KM = 3;
const GAP_DISTANCE_KM = 10;
/** A port outranks an inland town of up to this many times its population. */
const WATERFRONT_WEIGHT = 16;
/** The app's scripts. Airport codes are all capitals, and machine transliterations have none. */
const SEARCHABLE_ALIAS =
  /^(?:(?=\p{Lu}.*\p{Ll})[\p{sc=Latin}\p{sc=Greek} .'’-]+|[\u0621-\u0652 ]+)$/u;

function classifySettlement(settlement: Settlement, index: PositionIndex<Settlement>): PlaceKind {
  if (settlement.featureCode === 'PPLC') return PLACE_KINDS.capital;
  const parentCity = index.findNeighbor(
    settlement,
    SUBURB_DISTANCE_KM,
    (city) =>
      city.country === settlement.country &&
      city.population >
        SUBURB_POPULATION_RATIO * Math.max(settlement.population, MIN_INLAND_POPULATION),
  );
  const isNumbered = /\s\d\d\b/.test(settlement.name);
  const isDistrict = parentCity || isNumbered || DISTRICT_CODES.has(settlement.featureCode);
  return isDistrict ? PLACE_KINDS.district : PLACE_KINDS.town;
}

/** One level deeper for each factor of 4 in `importance`, from 16 million at level 3. */
function getMinLabelLevel(kind: PlaceKind, importance: number): number {
  if (kind === PLACE_KINDS.district) return MAX_ZOOM;
  const level = Math.ceil(3 + Math.log(16e6 / importance) / Math.log(4));
  return Math.max(2, Math.min(level, kind === PLACE_KINDS.capital ? 3 : MAX_ZOOM));
}

/** The newer extract corrects the positions of the full dump, and fills its gaps. */
function readAllSettlements(): Settlement[] {
  const settlements = readSettlements();
  const newerSettlements = readNewerSettlements();
  const index = createPositionIndex(settlements);
  const newerIndex = createPositionIndex(newerSettlements);

  const corrected = settlements.map((settlement) => {
    const isSameName = ({ name }: Settlement): boolean => name === settlement.name;
    const { lat, lon } =
      newerIndex.findNeighbor(settlement, CORRECTION_DISTANCE_KM, isSameName) ?? settlement;
    return { ...settlement, lat, lon };
  });
  const additions = newerSettlements.filter(
    (settlement) => !index.findNeighbor(settlement, GAP_DISTANCE_KM),
  );
  return [...corrected, ...additions].filter(
    ({ featureCode }) => !ABANDONED_CODES.has(featureCode),
  );
}

/** The places that matter from a boat: capitals first, then by population, favoring ports. */
export function selectPlaces(land: MultiPolygon): Place[] {
  const shorePoints = land.coordinates.flat(2) as [number, number][];
  const shore = createPositionIndex(shorePoints.map(([lon, lat]) => ({ lat, lon })));
  const settlements = readAllSettlements();
  const index = createPositionIndex(settlements);

  const places = settlements.flatMap((settlement) => {
    const kind = classifySettlement(settlement, index);
    const isCapital = kind === PLACE_KINDS.capital;
    const isCoastal = Boolean(shore.findNeighbor(settlement, COASTAL_DISTANCE_KM));
    const isWaterfront =
      settlement.population >= MIN_CITY_POPULATION
        ? isCoastal
        : Boolean(shore.findNeighbor(settlement, WATERFRONT_DISTANCE_KM));
    if (kind === PLACE_KINDS.district && !isWaterfront) return [];
    if (!isCapital && !isCoastal && settlement.population < MIN_INLAND_POPULATION) return [];

    const importance =
      Math.max(settlement.population, MIN_RANKED_POPULATION) *
      (isWaterfront ? WATERFRONT_WEIGHT : 1);
    const aliases = isWaterfront || isCapital ? settlement.aliases : [];
    return {
      ...settlement,
      aliases: aliases.filter((alias) => SEARCHABLE_ALIAS.test(alias)),
      kind,
      isCapital,
      importance,
      minLabelLevel: getMinLabelLevel(kind, importance),
    };
  });
  return places.sort(
    (a, b) => Number(b.isCapital) - Number(a.isCapital) || b.importance - a.importance,
  );
}
