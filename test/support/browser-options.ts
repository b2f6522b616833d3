import { findChromium } from '../../dev/scripts/chromium';

export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: ['--disable-gpu'] };

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};
