/** The contents of expo-secure-store. */
export const secureItems = new Map<string, string>();

export const getItemAsync = async (key: string) => secureItems.get(key) ?? null;
export const setItemAsync = async (key: string, value: string) => void secureItems.set(key, value);
export const deleteItemAsync = async (key: string) => void secureItems.delete(key);
