export { ReaderSearchScreen as default } from '../features/readers/ReaderSearchScreen';
