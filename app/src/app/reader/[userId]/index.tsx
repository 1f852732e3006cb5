import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProfileScreen } from '../../../features/readers/ProfileScreen';

export default function ProfileRoute(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <ProfileScreen userId={userId} />;
}
