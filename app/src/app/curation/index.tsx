export { CurationListScreen as default } from '../../features/curations/CurationListScreen';
