import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { z } from 'zod';
import { persisted } from './persisted';

const initialState = { language: 'en', home: 'none', busy: false };
const slice = createSlice({ name: 'choices', initialState, reducers: {} });
const schema = z.object({ language: z.enum(['en', 'ta']), home: z.string() });

async function restoredFrom(row) {
  await AsyncStorage.multiSet([
    ['persist:choices', row],
    ['reply:["alerts","live"]', '{"damaged'],
  ]);
  const store = configureStore({ reducer: persisted(slice, schema), middleware: () => [] });
  await new Promise((resolve) => persistStore(store, null, resolve));
  return store.getState();
}

test('a damaged cache leaves the settings whole', async () => {
  const row = JSON.stringify({ language: '"ta"', home: '"galle"' });
  expect(await restoredFrom(row)).toMatchObject({ language: 'ta', home: 'galle' });
});

test('a bad field takes its default and spares the others', async () => {
  const row = JSON.stringify({ language: '"xx"', home: '"galle"', busy: 'true' });
  expect(await restoredFrom(row)).toMatchObject({ language: 'en', home: 'galle', busy: false });
});

test('the app still starts when the row is unreadable', async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  expect(await restoredFrom('{"langu')).toMatchObject(initialState);
});
