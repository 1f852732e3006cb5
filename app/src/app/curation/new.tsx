import type { ReactElement } from 'react';
import { CurationFormScreen } from '../../features/curations/editor/CurationFormScreen';
import { EditorGate } from '../../features/curations/editor/EditorGate';

export default function NewCurationRoute(): ReactElement {
  return (
    <EditorGate>
      <CurationFormScreen />
    </EditorGate>
  );
}
