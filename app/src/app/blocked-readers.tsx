export { BlockedReadersScreen as default } from '../features/blocks/BlockedReadersScreen';
