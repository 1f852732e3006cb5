import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PostScreen } from '../../features/posts/PostScreen';

export default function PostRoute(): ReactElement {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  return <PostScreen key={postId} postId={postId} />;
}
