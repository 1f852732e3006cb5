import { toast } from 'burnt';
import { action, observable } from 'mobx';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;

const visibleToastCount = observable.box(0);

const addVisibleToasts = action((count: number) =>
  visibleToastCount.set(visibleToastCount.get() + count),
);

/** burnt reports no dismissal, so a toast counts as visible for `durationMs`. */
function registerVisibleToast(durationMs: number): void {
  addVisibleToasts(1);
  setTimeout(() => addVisibleToasts(-1), durationMs);
}

/** Observable. */
export function isAnyToastVisible(): boolean {
  return visibleToastCount.get() > 0;
}

// Android shows a toast's title only, so neither function takes a second line.

export function showToast(title: string): void {
  toast({ title, preset: 'done', haptic: 'success', duration: SUCCESS_DURATION_MS / 1000 });
  registerVisibleToast(SUCCESS_DURATION_MS);
}

export function showErrorToast(title: string): void {
  toast({ title, preset: 'error', haptic: 'error', duration: ERROR_DURATION_MS / 1000 });
  registerVisibleToast(ERROR_DURATION_MS);
}
