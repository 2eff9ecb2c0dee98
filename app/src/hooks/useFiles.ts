import { queryOptions, useQuery } from '@tanstack/react-query';
import Camera from 'react-native-feather/icons/Camera';
import FileText from 'react-native-feather/icons/FileText';
import Image from 'react-native-feather/icons/Image';
import { downloadFile, type ServerFile } from '../services/files/downloadFile';
import { pickAttachment } from '../services/files/pickAttachment';
import { useAccount } from './useAccount';
import { useDialogs } from './useDialogs';
import { useLabels } from './useLabels';
import { useDevice, useServices } from './useServices';

/** A file on the server, downloaded once a launch. Its `data` is a uri. */
export function useDownloadOptions(file: ServerFile) {
  const { apiUrl, device } = useServices();
  const { tokens } = useAccount();
  return queryOptions({
    queryKey: ['files', file.id],
    queryFn: () => downloadFile({ apiUrl, files: device.files, tokens }, file),
    staleTime: 'static',
    // The phone may empty its downloads folder while the app is closed.
    meta: { isSaved: false },
  });
}

export function useDownload(file: ServerFile) {
  return useQuery(useDownloadOptions(file));
}

/** Asks where a file should come from, and picks it. Null when cancelled. */
export function usePickAttachment({ isPhotoOnly = false } = {}) {
  const t = useLabels();
  const device = useDevice();
  const dialogs = useDialogs();
  const photoSources = [
    { value: 'takePhoto', label: t('file.takePhoto'), icon: Camera },
    { value: 'choosePhoto', label: t('file.choosePhoto'), icon: Image },
  ] as const;
  const pdfSource = {
    value: 'choosePdf',
    label: t('file.choosePdf'),
    icon: FileText,
  } as const;

  return async () => {
    const source = await dialogs.choose({
      title: t(isPhotoOnly ? 'file.addPhoto' : 'file.add'),
      options: isPhotoOnly ? photoSources : [...photoSources, pdfSource],
    });
    return source && pickAttachment(device, source);
  };
}
