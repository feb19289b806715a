import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const storedLaunchSchema = z.object({ welcomed: z.boolean() });

export const launchSlice = createSlice({
  name: 'launch',
  initialState: { welcomed: false },
  reducers: {
    welcomeFinished(state) {
      state.welcomed = true;
    },
  },
  selectors: { selectWelcomed: (state) => state.welcomed },
});

export const { welcomeFinished } = launchSlice.actions;
export const { selectWelcomed } = launchSlice.selectors;
