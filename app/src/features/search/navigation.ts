import { openTab } from '../../navigation/openTab';

export function openSearch(): void {
  openTab('/search');
}
