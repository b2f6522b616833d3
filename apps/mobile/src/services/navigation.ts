import { type Href, router, useRoute } from 'expo-router';

/** Goes back, or to `fallback` when a link opened this screen and there is nothing behind it. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/**
 * The screen's parameters. A parameter that a link repeats takes its first value.
 * `useLocalSearchParams` would return an array for it, and decodes every value a second time.
 */
export function useRouteParams<Params extends Record<string, string | undefined>>(): Params {
  const entries = Object.entries(useRoute().params ?? {}).map(
    ([name, value]: [string, unknown]) => [name, [value].flat()[0]],
  );
  return Object.fromEntries(entries) as Params;
}
