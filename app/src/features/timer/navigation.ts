import { router } from 'expo-router';

export function openTimer(): void {
  router.navigate('/timer');
}
