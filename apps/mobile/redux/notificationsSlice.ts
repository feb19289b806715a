import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const storedNotificationsSchema = z.object({});

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {},
  reducers: {},
});
