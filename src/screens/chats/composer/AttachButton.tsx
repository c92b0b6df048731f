import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Attachment } from '../../../core/chats/Message';
import { MAX_FILE_BYTES } from '../../../core/files/fileLimits';
import { formatFileSize } from '../../../core/files/formatFileSize';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { ModalSheet } from '../../../ui/ModalSheet';
import { Spinner } from '../../../ui/Spinner';
import { useAttachmentImport } from '../../attachments/useAttachmentImport';
import { useFailureToast } from '../../services/useFailureToast';
import { useServices } from '../../services/useServices';

const SOURCES = [
  { source: 'pickFiles', label: 'Choose files', icon: Folder },
  { source: 'pickPhotos', label: 'Choose photos', icon: Images },
  { source: 'takePhoto', label: 'Take a photo', icon: Camera },
] as const;

interface AttachButtonProps {
  onAttach: (attachments: Attachment[]) => void;
}

/** The sheet stays open under the picker, because iOS presents nothing over a closing modal. */
export function AttachButton({ onAttach }: AttachButtonProps): ReactElement {
  const { systemUi } = useServices().device;
  const reportFailure = useFailureToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { activeSource, failures, clearFailures, importFrom } = useAttachmentImport(
    onAttach,
    closeSheet,
  );
  const settingsAction = {
    label: 'Settings',
    onPress: () => reportFailure(systemUi.openSystemSettings(), 'Couldn’t open Settings.'),
  };

  function openSheet(): void {
    Keyboard.dismiss();
    clearFailures();
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  return (
    <>
      <IconButton icon={Plus} label="Attach" variant="plain" color="text" onPress={openSheet} />
      <ModalSheet
        isVisible={isSheetVisible}
        title="Attach"
        onClose={closeSheet}
        footer={<Button label="Done" variant="secondary" onPress={closeSheet} />}
      >
        {failures.map(({ isPermissionDenied, ...text }, index) => (
          <Banner
            key={index}
            tone="danger"
            icon={CircleAlert}
            {...text}
            action={isPermissionDenied ? settingsAction : undefined}
          />
        ))}
        <ListGroup
          footer={`Photos, PDF, Word, Excel, PowerPoint, CSV and text, up to ${formatFileSize(MAX_FILE_BYTES)} each.`}
        >
          {SOURCES.map(({ source, label, icon }) => (
            <ListRow
              key={source}
              title={label}
              icon={icon}
              hasChevron={false}
              trailing={activeSource === source && <Spinner />}
              onPress={() => void importFrom(source)}
            />
          ))}
        </ListGroup>
      </ModalSheet>
    </>
  );
}
