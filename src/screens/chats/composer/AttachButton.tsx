import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { Attachment } from '../../../core/chats/Message';
import type { Services } from '../../../core/services/Services';
import { ActionMenu } from '../../../ui/ActionMenu';
import type { IconComponent } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { useFailureToast } from '../../services/useFailureToast';
import { useServices } from '../../services/useServices';

interface AttachmentSource {
  label: string;
  icon: IconComponent;
  pickAttachments: (services: Services) => Promise<Attachment[]>;
}

const ATTACHMENT_SOURCES: readonly AttachmentSource[] = [];

interface AttachButtonProps {
  onAttach: (attachments: Attachment[]) => void;
}

/** Renders nothing while `ATTACHMENT_SOURCES` is empty. */
export function AttachButton({ onAttach }: AttachButtonProps): ReactElement | null {
  const services = useServices();
  const reportFailure = useFailureToast();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  if (ATTACHMENT_SOURCES.length === 0) return null;
  return (
    <>
      <IconButton
        icon={Plus}
        label="Attach"
        variant="plain"
        color="text"
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        title="Attach"
        onClose={() => setIsMenuVisible(false)}
        actions={ATTACHMENT_SOURCES.map(({ label, icon, pickAttachments }) => ({
          label,
          icon,
          onPress: () =>
            reportFailure(pickAttachments(services).then(onAttach), 'Couldn’t attach that.'),
        }))}
      />
    </>
  );
}
