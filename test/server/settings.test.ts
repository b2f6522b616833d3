import { parseSettings } from '../../apps/server/src/settings';

const DATABASE_URL = 'postgresql://app:password@database.example/forecasts';
const REQUIRED_SETTINGS = { DATABASE_URL, OPEN_METEO_API_KEY: 'test-key' };

test('a key selects the customer hosts', () => {
  expect(parseSettings(REQUIRED_SETTINGS).openMeteo).toEqual({
    apiKey: 'test-key',
    origins: {
      marine: 'https://customer-marine-api.open-meteo.com',
      atmosphere: 'https://customer-api.open-meteo.com',
    },
  });
});

test('self-hosted addresses need no key', () => {
  const { openMeteo } = parseSettings({
    DATABASE_URL,
    OPEN_METEO_MARINE_URL: 'http://marine:8080/',
    OPEN_METEO_FORECAST_URL: 'http://weather:8080',
  });

  expect(openMeteo.origins).toEqual({
    marine: 'http://marine:8080',
    atmosphere: 'http://weather:8080',
  });
});

test.each([{}, { OPEN_METEO_API_KEY: ' ' }, { OPEN_METEO_MARINE_URL: 'http://marine:8080' }])(
  'the provider settings %j are incomplete',
  (variables) => {
    expect(() => parseSettings({ DATABASE_URL, ...variables })).toThrow(/Set OPEN_METEO_API_KEY/);
  },
);

test('empty variables take their defaults', () => {
  const settings = parseSettings({
    ...REQUIRED_SETTINGS,
    PORT: '',
    METRICS_PORT: '',
    RATE_LIMIT_PER_MINUTE: '',
  });

  expect(settings).toMatchObject({ port: 8787, metricsPort: undefined, rateLimitPerMinute: 120 });
});

test('trusted proxies can be named ranges, addresses and CIDR ranges', () => {
  const proxies = [
    'loopback',
    '192.0.2.1',
    '10.0.0.0/8',
    '0:0:0:0:0:ffff:10.0.0.1',
    '2001:db8::/32',
  ];
  const settings = parseSettings({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES: proxies.join(', ') });

  expect(settings.trustedProxies).toEqual(proxies);
});

test('the newline of a secret file is removed', () => {
  const settings = parseSettings({ DATABASE_URL, OPEN_METEO_API_KEY: 'test-key\n' });

  expect(settings.openMeteo.apiKey).toBe('test-key');
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://app:password@database.example/forecasts'],
  ['DATABASE_URL', 'postgresql://app:pass/word@database.example/forecasts'],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['METRICS_PORT', '8787'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['RATE_LIMIT_PER_MINUTE', '1.5'],
  ['RATE_LIMIT_PER_MINUTE', '1e30'],
  ['OPEN_METEO_API_KEY', 'two words'],
  ['OPEN_METEO_MARINE_URL', 'marine.example'],
  ['OPEN_METEO_MARINE_URL', 'https://marine.example/v1/marine'],
  ['OPEN_METEO_MARINE_URL', 'https://marine-api.open-meteo.com'],
  ['OPEN_METEO_FORECAST_URL', 'https://api.open-meteo.com'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const parseInvalidSettings = () => parseSettings({ ...REQUIRED_SETTINGS, [name]: value });

  expect(parseInvalidSettings).toThrow(new RegExp(`^${name} (must|is) `));
  expect(parseInvalidSettings).not.toThrow(String(value));
});
