export { ChallengeHistoryScreen as default } from '../features/challenges/ChallengeHistoryScreen';
