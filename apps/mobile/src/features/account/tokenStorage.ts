import type { SecureStorage } from '../../services/secureStorage';

interface TokenStorage {
  readToken: (userId: string) => Promise<string | null>;
  writeToken: (userId: string, token: string) => Promise<void>;
  deleteToken: (userId: string) => Promise<void>;
}

/** The key names the user, so an interrupted sign-in cannot pair one account's rows with another's token. */
function getTokenKey(userId: string): string {
  return `sessionToken.${userId}`;
}

/** Keeps session tokens in secure storage, with a cache, because a 4 h upload needs the token 242 times. */
export function createTokenStorage(secureStorage: SecureStorage): TokenStorage {
  const cachedTokens = new Map<string, string | null>();
  return {
    async readToken(userId) {
      const token = cachedTokens.get(userId) ?? (await secureStorage.readItem(getTokenKey(userId)));
      if (!cachedTokens.has(userId)) cachedTokens.set(userId, token);
      return token;
    },
    async writeToken(userId, token) {
      await secureStorage.writeItem(getTokenKey(userId), token);
      cachedTokens.set(userId, token);
    },
    async deleteToken(userId) {
      cachedTokens.delete(userId);
      await secureStorage.deleteItem(getTokenKey(userId));
    },
  };
}
