import { MAX_TRIP_NAME_LENGTH, type Trip } from './records';

/** `name` is already trimmed. */
export function validateTripName(name: string): 'blank' | 'tooLong' | null {
  if (name === '') return 'blank';
  return name.length > MAX_TRIP_NAME_LENGTH ? 'tooLong' : null;
}

export function createTrip(name: string, id: string, nowMs: number): Trip {
  const createdAt = new Date(nowMs).toISOString();
  return { id, name, createdAt, updatedAt: createdAt };
}
