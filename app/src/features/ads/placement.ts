const POSTS_PER_AD = 8;

export function hasAdAfterPost(postIndex: number): boolean {
  return (postIndex + 1) % POSTS_PER_AD === 0;
}
