import type { TokenStorage } from '../services/device';

const TOKEN_KEY = 'sessionToken';

// Fires only in the other tabs, which must not keep showing the previous account.
window.addEventListener('storage', ({ key }) => {
  if (key === TOKEN_KEY) window.location.reload();
});

export const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
