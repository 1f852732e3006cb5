export { ImportReportScreen as default } from '../../features/imports/ImportReportScreen';
