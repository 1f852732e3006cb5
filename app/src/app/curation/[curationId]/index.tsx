import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CurationLoader } from '../../../features/curations/CurationLoader';
import { CurationScreen } from '../../../features/curations/CurationScreen';

export default function CurationRoute(): ReactElement {
  const { curationId } = useLocalSearchParams<{ curationId: string }>();
  return (
    <CurationLoader curationId={curationId}>
      {(curation) => <CurationScreen curation={curation} />}
    </CurationLoader>
  );
}
