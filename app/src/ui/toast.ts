import { toast } from 'burnt';

// Android shows a toast's title only, so neither function takes a second line.

export function showToast(title: string): void {
  toast({ title, preset: 'done', haptic: 'success', duration: 3 });
}

export function showErrorToast(title: string): void {
  toast({ title, preset: 'error', haptic: 'error', duration: 5 });
}
