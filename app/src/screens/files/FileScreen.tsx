import type { StaticScreenProps } from '@react-navigation/native';
import { FileView } from '../../components/files/FileView';
import { Screen } from '../../components/shell/Screen';
import { Loaded } from '../../components/ui/Loaded';
import { useDownload } from '../../hooks/useFiles';
import type { Attachment } from '../../services/files/attachments';
import type { ServerFile } from '../../services/files/downloadFile';

function Downloaded({ file, title }: { file: ServerFile; title: string }) {
  const download = useDownload(file);
  return (
    <Loaded query={download}>
      {uri => <FileView uri={uri} mime={file.mime} title={title} />}
    </Loaded>
  );
}

export function FileScreen({
  route,
}: StaticScreenProps<{ file: Attachment | ServerFile; title: string }>) {
  const { file, title } = route.params;
  return (
    <Screen title={title}>
      {'uri' in file ? (
        <FileView uri={file.uri} mime={file.mime} title={title} />
      ) : (
        <Downloaded file={file} title={title} />
      )}
    </Screen>
  );
}
