import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import type { Services } from '../services/services';
import type { BuildInfo } from './build-info';
import { parseStackLine, pickAllowedFields } from './error-event';

/** Reports uncaught errors and rejections from now on. Returns the reporter for caught ones. */
export function startErrorReporting(
  dsn: string,
  { appIdentifier, version, buildNumber }: BuildInfo,
): Services['reportError'] {
  Sentry.init({
    dsn,
    // The names under which Sentry's build scripts upload the source maps.
    release: `${appIdentifier}@${version}+${buildNumber}`,
    dist: buildNumber,
    // The native SDKs bypass `beforeSend`. They would send request URLs, exception messages and an
    // installation id, and queue events on disk. The app stores report native crashes instead.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    // The default set records requests and console output as breadcrumbs.
    defaultIntegrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.nativeLinkedErrorsIntegration(),
      Sentry.dedupeIntegration(),
      Sentry.sdkInfoIntegration(),
      Sentry.createReactNativeRewriteFrames(),
    ],
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    stackParser: [[0, parseStackLine]],
    beforeSend: pickAllowedFields,
  });
  return (error) => void Sentry.captureException(error);
}
