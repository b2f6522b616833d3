import { applicationId, nativeApplicationVersion, nativeBuildVersion } from 'expo-application';

export interface BuildInfo {
  appIdentifier: string;
  version: string;
  buildNumber: string;
}

/** Read from the binary, because EAS assigns the build number outside the app config. */
export const BUILD_INFO: BuildInfo = {
  appIdentifier: applicationId ?? '',
  version: nativeApplicationVersion ?? '',
  buildNumber: nativeBuildVersion ?? '',
};
