import { router } from 'expo-router';

export function openImport(): void {
  router.push('/import');
}

export function openImportReport(importId: string): void {
  router.push(`/import/${importId}`);
}
