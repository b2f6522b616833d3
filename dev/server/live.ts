import { createOpenMeteoProvider } from '@seasick/server/src/provider/open-meteo';
import { FREE_ORIGINS } from '@seasick/server/src/provider/open-meteo-endpoints';

import { startDevServer } from './start-dev-server';

void startDevServer({ provider: createOpenMeteoProvider({ origins: FREE_ORIGINS }) });
