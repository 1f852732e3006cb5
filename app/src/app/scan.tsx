export { ScanScreen as default } from '../features/barcode/ScanScreen';
