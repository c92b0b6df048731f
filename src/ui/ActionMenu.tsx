import type { ReactElement } from 'react';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

export interface MenuAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  isVisible: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

export function ActionMenu({ isVisible, title, actions, onClose }: ActionMenuProps): ReactElement {
  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
