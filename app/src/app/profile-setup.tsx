export { ProfileSetUpScreen as default } from '../features/accounts/ProfileSetUpScreen';
