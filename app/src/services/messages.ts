export const messages = {
  saveFailed: "Couldn't save",
};
