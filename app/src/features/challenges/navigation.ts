import { router } from 'expo-router';

export function openChallenges(): void {
  router.navigate('/challenges');
}

export function openChallengeHistory(): void {
  router.push('/challenge-history');
}
