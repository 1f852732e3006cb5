import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CurationLoader } from '../../../features/curations/CurationLoader';
import { CurationFormScreen } from '../../../features/curations/editor/CurationFormScreen';
import { EditorGate } from '../../../features/curations/editor/EditorGate';

export default function EditCurationRoute(): ReactElement {
  const { curationId } = useLocalSearchParams<{ curationId: string }>();
  return (
    <EditorGate>
      <CurationLoader waitForRefetch curationId={curationId}>
        {(curation) => <CurationFormScreen curation={curation} />}
      </CurationLoader>
    </EditorGate>
  );
}
