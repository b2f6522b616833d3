export interface Unit {
  symbol: string;
  /** Decimals shown on screen. */
  decimals: number;
  fromStored: (value: number) => number;
  toStored: (value: number) => number;
}

export const METERS_PER_NAUTICAL_MILE = 1852;
export const MS_PER_KNOT = METERS_PER_NAUTICAL_MILE / 3600;

function defineScaledUnit(symbol: string, decimals: number, storedPerUnit = 1): Unit {
  return {
    symbol,
    decimals,
    fromStored: (value) => value / storedPerUnit,
    toStored: (value) => value * storedPerUnit,
  };
}

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const WIND_UNITS = ['kn', 'ms', 'kmh', 'mph'] as const;
export type WindUnit = (typeof WIND_UNITS)[number];

export interface UnitPreferences {
  units: UnitSystem;
  windUnit: WindUnit;
}

const LENGTH_UNITS: Record<UnitSystem, Unit> = {
  metric: defineScaledUnit('m', 2),
  imperial: defineScaledUnit('ft', 1, 0.3048),
};

const TEMPERATURE_UNITS: Record<UnitSystem, Unit> = {
  metric: defineScaledUnit('°C', 1),
  imperial: {
    symbol: '°F',
    decimals: 1,
    fromStored: (celsius) => celsius * 1.8 + 32,
    toStored: (fahrenheit) => (fahrenheit - 32) / 1.8,
  },
};

const WIND_SPEED_UNITS: Record<WindUnit, Unit> = {
  kn: defineScaledUnit('kn', 0, MS_PER_KNOT),
  ms: defineScaledUnit('m/s', 1),
  kmh: defineScaledUnit('km/h', 0, 1 / 3.6),
  mph: defineScaledUnit('mph', 0, 0.44704),
};

const FIXED_UNITS = {
  period: defineScaledUnit('s', 1),
  direction: defineScaledUnit('°', 0),
  boatSpeed: defineScaledUnit('kn', 1),
  distance: defineScaledUnit('NM', 1, METERS_PER_NAUTICAL_MILE),
  pressure: defineScaledUnit('hPa', 0),
  percentage: defineScaledUnit('%', 0),
  acceleration: defineScaledUnit('m/s²', 2),
  code: defineScaledUnit('', 0),
};

export type Quantity = 'length' | 'temperature' | 'windSpeed' | keyof typeof FIXED_UNITS;

export function getDisplayUnit(quantity: Quantity, preferences: UnitPreferences): Unit {
  switch (quantity) {
    case 'length':
      return LENGTH_UNITS[preferences.units];
    case 'temperature':
      return TEMPERATURE_UNITS[preferences.units];
    case 'windSpeed':
      return WIND_SPEED_UNITS[preferences.windUnit];
    default:
      return FIXED_UNITS[quantity];
  }
}
