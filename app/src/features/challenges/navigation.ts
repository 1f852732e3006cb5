import { router } from 'expo-router';
import { openTab } from '../../navigation/openTab';

export function openChallenges(): void {
  openTab('/challenges');
}

export function openChallengeHistory(): void {
  router.push('/challenge-history');
}
