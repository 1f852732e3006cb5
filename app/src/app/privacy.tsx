import type { ReactElement } from 'react';
import { LegalScreen } from '../features/legal/LegalScreen';

export default function PrivacyRoute(): ReactElement {
  return <LegalScreen documentName="privacy" />;
}
