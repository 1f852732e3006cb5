import type { Relation } from '@reading-habit/core/follows/contract';
import { router } from 'expo-router';

export function openProfile(userId: string): void {
  router.push({ pathname: '/reader/[userId]', params: { userId } });
}

export function openRelatedReaders(userId: string, relation: Relation): void {
  router.push({ pathname: '/reader/[userId]/[relation]', params: { userId, relation } });
}

export function openReaderSearch(): void {
  router.push('/find-readers');
}
