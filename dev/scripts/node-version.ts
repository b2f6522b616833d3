const MIN_NODE_VERSION = '20.19';

export function exitIfNodeIsTooOld(): void {
  if (process.versions.node.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) >= 0) return;
  console.error(
    `Node ${process.versions.node} is too old: install Node ${MIN_NODE_VERSION}, 22 or 24.`,
  );
  process.exit(1);
}
