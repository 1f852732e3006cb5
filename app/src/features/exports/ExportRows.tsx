import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { messages } from './messages';
import { useExport } from './useExport';

/** Both exports, as rows for a Card or a SettingsSection. */
export function ExportRows(): ReactElement {
  const library = useExport('exportLibrary');
  const archive = useExport('exportArchive');
  return (
    <>
      <ListRow
        icon={FileSpreadsheet}
        title={messages.libraryTitle}
        subtitle={library.isExporting ? messages.preparing : messages.librarySubtitle}
        showChevron={false}
        onPress={library.startExport}
      />
      <Divider />
      <ListRow
        icon={FileArchive}
        title={messages.archiveTitle}
        subtitle={archive.isExporting ? messages.preparing : messages.archiveSubtitle}
        showChevron={false}
        onPress={archive.startExport}
      />
    </>
  );
}
