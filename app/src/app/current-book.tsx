export { CurrentBookRedirect as default } from '../features/log/CurrentBookRedirect';
