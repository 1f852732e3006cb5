export { CommunityScreen as default } from '../../features/posts/CommunityScreen';
