import { phoneFormat } from '@guard/core/storage/storedFormat';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Language } from '../i18n/i18n';
import { deviceLanguage } from '../services/device/locale';

export const preferencesSchema = z.object({
  theme: z.enum(['dark', 'light']),
  language: z.enum(['en', 'fil']),
});
type Preferences = z.infer<typeof preferencesSchema>;
export const preferencesFormat = phoneFormat(preferencesSchema);

export const preferences = createSlice({
  name: 'preferences',
  initialState: (): Preferences => ({
    theme: 'dark',
    language: deviceLanguage(),
  }),
  reducers: {
    themeChosen(state, { payload }: PayloadAction<Preferences['theme']>) {
      state.theme = payload;
    },
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
  },
});
