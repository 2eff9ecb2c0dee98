import { Button, Image, Stack, Text } from '@mantine/core';
import { fileExtensions, type Mime } from '@rotalight/core/files/rules';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { Download } from 'react-feather';
import { api } from '../services/api';
import { saveFile } from '../services/saveFile';
import { Loaded } from './Loaded';

/** Options for the browser's PDF viewer. A picture ignores them. */
const PDF_FILLS_FRAME = '#navpanes=0&view=FitH';

type Props = { fileId: string; title: string; height?: number | string };

function Content({
  file,
  title,
  height = '60vh',
}: Omit<Props, 'fileId'> & { file: Blob }) {
  const mime = file.type as Mime;
  const showFile = useCallback(
    (element: HTMLImageElement | HTMLIFrameElement | null) => {
      if (!element) return;
      const url = URL.createObjectURL(file);
      element.src = url + PDF_FILLS_FRAME;
      return () => URL.revokeObjectURL(url);
    },
    [file],
  );

  return (
    <Stack gap="xs" align="flex-start">
      {mime === 'application/pdf' && (
        <iframe
          ref={showFile}
          title={title}
          style={{ width: '100%', height, border: 0 }}
        />
      )}
      {mime === 'image/heic' && (
        <Text size="sm" c="dimmed">
          Most browsers can’t show a HEIC photo. Download it to look.
        </Text>
      )}
      {(mime === 'image/jpeg' || mime === 'image/png') && (
        <Image
          ref={showFile}
          alt={title}
          mah={height}
          fit="contain"
          radius="md"
        />
      )}
      <Button
        size="xs"
        variant="subtle"
        leftSection={<Download size={14} />}
        onClick={() => saveFile(`${title}.${fileExtensions[mime]}`, file)}
      >
        Download
      </Button>
    </Stack>
  );
}

/** A stored photo or PDF, fetched with the coordinator's token. */
export function FileView({ fileId, ...props }: Props) {
  const path = `/files/${fileId}`;
  const query = useQuery({
    queryKey: [path],
    queryFn: () => api.getFile(path),
    staleTime: 'static',
  });
  return (
    <Loaded query={query}>{file => <Content file={file} {...props} />}</Loaded>
  );
}
