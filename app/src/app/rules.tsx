import type { ReactElement } from 'react';
import { LegalScreen } from '../features/legal/LegalScreen';

export default function RulesRoute(): ReactElement {
  return <LegalScreen documentName="rules" />;
}
