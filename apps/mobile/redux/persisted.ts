import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAction, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';
import type { z } from 'zod';

/** Raise this when a stored field changes its meaning, and convert the old value in `migrate`. */
const VERSION = 1;

/** Returns every slice to its first state, in memory and in storage. */
export const localDataCleared = createAction('localDataCleared');

/** Fields are checked one by one, so that a damaged one does not take the others with it. */
function validFields(stored: object, schema: z.ZodObject): object {
  return Object.fromEntries(
    Object.entries(stored).flatMap(([field, value]) => {
      const result = schema.shape[field]?.safeParse(value);
      return result?.success ? [[field, result.data]] : [];
    }),
  );
}

/** Keeps the fields that `schema` names in a storage row of the slice's own. */
export function persisted<State>(
  slice: { name: string; reducer: Reducer<State> },
  schema: z.ZodObject,
): Reducer<State> {
  const clearable: Reducer<State> = (state, action) =>
    slice.reducer(localDataCleared.match(action) ? undefined : state, action);

  return persistReducer(
    {
      key: slice.name,
      version: VERSION,
      storage: AsyncStorage,
      whitelist: Object.keys(schema.shape),
      // The default gives up on slow storage after 5 s, and then saves the defaults over it.
      timeout: 0,
      migrate: async (stored) => stored && (validFields(stored, schema) as PersistedState),
    },
    clearable,
  ) as unknown as Reducer<State>;
}
