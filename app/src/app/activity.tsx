export { ActivityScreen as default } from '../features/notifications/ActivityScreen';
