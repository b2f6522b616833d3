/** The device zone's offset at `timeMs`, in minutes east of UTC. */
export function getUtcOffsetMin(timeMs: number): number {
  return 0 - new Date(timeMs).getTimezoneOffset();
}

/** "UTC", "UTC+1" or "UTC−3:30". */
export function formatUtcOffset(utcOffsetMin: number): string {
  if (utcOffsetMin === 0) return 'UTC';
  const sign = utcOffsetMin > 0 ? '+' : '−';
  const hours = Math.floor(Math.abs(utcOffsetMin) / 60);
  const minutes = Math.abs(utcOffsetMin) % 60;
  return `UTC${sign}${hours}${minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`}`;
}
