import { action, observable } from 'mobx';

const openSheetCount = observable.box(0);

const addOpenSheets = action((count: number) => openSheetCount.set(openSheetCount.get() + count));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  addOpenSheets(1);
  return () => addOpenSheets(-1);
}

/** Observable. */
export function isAnySheetOpen(): boolean {
  return openSheetCount.get() > 0;
}
