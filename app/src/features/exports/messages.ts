export const messages = {
  libraryTitle: 'Export my library',
  librarySubtitle: 'A CSV for a sheet or another app',
  archiveTitle: 'Download all my data',
  archiveSubtitle: 'A zip of everything, photos included',
  preparing: 'Preparing your file…',
  offline: 'Export needs a connection',
  failed: "Couldn't export, try again",
};
