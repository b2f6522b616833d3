import { type Boat, DEFAULT_BOAT, DEFAULT_SETTINGS, type Settings } from '@seasick/core';
import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { findBoat, saveBoat } from '../data/boat-repository';
import type { Database } from '../data/database';
import { findSettings, saveSettings } from '../data/settings-repository';
import { type DataScope, getQueryKey, useDatabase, useDatabaseQuery } from './database-hooks';
import { type DeviceLocale, useServices } from './services';

interface PreferenceStore<Value> {
  scope: DataScope;
  find: (database: Database) => Promise<Value | null>;
  save: (database: Database, value: Value, updatedAt: string) => Promise<void>;
}

const SETTINGS_STORE: PreferenceStore<Settings> = {
  scope: 'settings',
  find: findSettings,
  save: saveSettings,
};
const BOAT_STORE: PreferenceStore<Boat> = { scope: 'boat', find: findBoat, save: saveBoat };
const STORES = [SETTINGS_STORE, BOAT_STORE];

/** The value, a function that applies changes at once and then stores them, and whether that failed. */
type Preference<Value> = [
  value: Value,
  update: (changes: Partial<Value>) => void,
  hasSaveFailed: boolean,
];

/** Runs before the first screen, so that no screen renders defaults and then the stored values. */
export async function preloadPreferences(
  queryClient: QueryClient,
  database: Database,
): Promise<void> {
  for (const { scope, find } of STORES) {
    queryClient.setQueryData(getQueryKey([scope]), await find(database));
  }
}

/** A read would wait for the migration, and then overwrite whatever the user had entered meanwhile. */
export function presetEmptyPreferences(queryClient: QueryClient): void {
  for (const { scope } of STORES) queryClient.setQueryData(getQueryKey([scope]), null);
}

export function getDefaultSettings({ usesMetricSystem }: DeviceLocale): Settings {
  return { ...DEFAULT_SETTINGS, units: usesMetricSystem ? 'metric' : 'imperial' };
}

export function useSettings(): Preference<Settings> {
  const { getDeviceLocale } = useServices();
  const defaultSettings = useMemo(() => getDefaultSettings(getDeviceLocale()), [getDeviceLocale]);
  return usePreference(SETTINGS_STORE, defaultSettings);
}

export function useBoat(): Preference<Boat> {
  return usePreference(BOAT_STORE, DEFAULT_BOAT);
}

function usePreference<Value>(
  { scope, find, save }: PreferenceStore<Value>,
  defaultValue: Value,
): Preference<Value> {
  const { getNowMs } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { data } = useDatabaseQuery([scope], find);
  const { mutate, isError } = useMutation({
    mutationFn: (value: Value) => save(database, value, new Date(getNowMs()).toISOString()),
  });

  function update(changes: Partial<Value>): void {
    const queryKey = getQueryKey([scope]);
    const value = {
      ...defaultValue,
      ...queryClient.getQueryData<Value | null>(queryKey),
      ...changes,
    };
    queryClient.setQueryData(queryKey, value);
    mutate(value);
  }

  return [data ?? defaultValue, update, isError];
}
