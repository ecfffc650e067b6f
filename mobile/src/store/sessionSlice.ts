import type { TokenPair } from '@plotling/core/contracts/auth';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { jwtDecode } from 'jwt-decode';
import type { Appearance } from '../theme/theme';

interface SessionState {
  /** False until the stored tokens have been read. */
  isRestored: boolean;
  tokens: TokenPair | null;
  userId: string | null;
  appearance: Appearance;
}

const initialState: SessionState = { isRestored: false, tokens: null, userId: null, appearance: 'system' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setTokens(state, { payload: tokens }: PayloadAction<TokenPair | null>) {
      state.isRestored = true;
      state.tokens = tokens;
      state.userId = tokens && jwtDecode<{ sub: string }>(tokens.accessToken).sub;
    },
    setAppearance(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
  },
});
