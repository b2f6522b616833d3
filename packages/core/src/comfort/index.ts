export * from './encounter';
export * from './hazards';
export * from './predict-comfort';
export * from './prediction';
export * from './sea-presets';
export * from './waves';
