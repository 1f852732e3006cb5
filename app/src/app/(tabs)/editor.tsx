import type { ReactElement } from 'react';
import { EditorGate } from '../../features/curations/editor/EditorGate';
import { EditorScreen } from '../../features/curations/editor/EditorScreen';

export default function EditorRoute(): ReactElement {
  return (
    <EditorGate header="tab">
      <EditorScreen />
    </EditorGate>
  );
}
