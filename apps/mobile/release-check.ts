/** Both platforms block cleartext HTTP in a release build, so it could never fetch a forecast. */
export function assertReleaseApiUrl(apiUrl = ''): void {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build requires EXPO_PUBLIC_API_URL to be an https URL; received "${apiUrl}".`,
    );
  }
}
