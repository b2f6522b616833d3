/** SheetJS is large, so it is evaluated only when the user exports. */
export function loadExporter(): Promise<typeof import('./export-trip')> {
  return import('./export-trip');
}
