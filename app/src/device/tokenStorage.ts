import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../services/device';

const TOKEN_KEY = 'sessionToken';

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
