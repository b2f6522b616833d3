import { createFaultInjector } from './provider-faults';
import { createSampleProvider } from './sample-provider';
import { startDevServer } from './start-dev-server';

const { provider, registerRoutes } = createFaultInjector(createSampleProvider());
void startDevServer({ provider, registerRoutes });
