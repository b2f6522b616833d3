// Modules that load a third-party library (api, backup, geo, logbook, planning) are separate entry points,
// such as `@seasick/core/api`, so that the app does not evaluate them at start-up.
export * from './boat';
export * from './comfort';
export * from './fields/field-input';
export * from './fields/fields';
export * from './fields/parse-decimal';
export * from './forecast';
export * from './measurement';
export * from './memoize';
export * from './numbers';
export * from './position';
export * from './seasickness';
export * from './settings';
export * from './time/durations';
export * from './time/forecast-horizon';
export * from './time/utc-offset';
export * from './units/beaufort';
export * from './units/units';
export * from './weather';
