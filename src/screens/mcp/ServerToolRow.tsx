import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import type { BiometricResult } from '../../core/device/DevicePlatform';
import {
  toolPermissionSchema,
  type ServerTool,
  type ToolPermission,
} from '../../core/mcp/ToolServer';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ModalSheet } from '../../ui/ModalSheet';
import { Text } from '../../ui/Text';
import { useBiometricName } from '../services/useBiometricName';
import { useServices } from '../services/useServices';

const PERMISSION_DESCRIPTIONS: Record<ToolPermission, string> = {
  require_approval: 'The safest choice',
  require_consent: 'You still see what is sent',
  allow: 'Sends without asking you',
};

const ERROR_MESSAGES: Partial<Record<BiometricResult, string>> = {
  failed: 'That didn’t work, so nothing changed. Try again.',
  unavailable: 'Set a passcode on this phone to change this.',
};

export function ServerToolRow({
  serverId,
  tool,
}: {
  serverId: string;
  tool: ServerTool;
}): ReactElement {
  const { toolServers } = useServices();
  const biometricName = useBiometricName();
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { name, title, description, hasReadOnlyHint } = tool.definition;
  const labels: Record<ToolPermission, string> = {
    require_approval: `Ask with ${biometricName}`,
    require_consent: 'Ask with one tap',
    allow: 'Always allow',
  };
  const hint = hasReadOnlyHint
    ? 'The server says that this tool only reads. The app can’t check that.'
    : 'This tool may change things on the server.';

  async function selectPermission(permission: ToolPermission): Promise<void> {
    const result = await toolServers
      .setToolPermission(serverId, name, permission)
      .catch(() => 'failed' as const);
    setErrorMessage(ERROR_MESSAGES[result]);
    if (result === 'succeeded') setIsOpen(false);
  }

  return (
    <>
      <ListRow title={title} subtitle={labels[tool.permission]} onPress={() => setIsOpen(true)} />
      <ModalSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {description !== '' && <Text color="textSecondary">{description}</Text>}
        <ListGroup footer={hint}>
          {toolPermissionSchema.options.map((permission) => (
            <ListRow
              key={permission}
              title={labels[permission]}
              subtitle={PERMISSION_DESCRIPTIONS[permission]}
              isSelected={permission === tool.permission}
              trailing={permission === tool.permission && <Icon icon={Check} color="accent" />}
              onPress={() => void selectPermission(permission)}
            />
          ))}
        </ListGroup>
        {errorMessage && (
          <Text role="alert" variant="small" color="danger">
            {errorMessage}
          </Text>
        )}
      </ModalSheet>
    </>
  );
}
