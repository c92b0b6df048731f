import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { LargeHeader } from '../../ui/LargeHeader';
import { Screen } from '../../ui/Screen';
import { useOpenNewChat } from '../chats/useOpenNewChat';

export function TasksScreen(): ReactElement {
  const openNewChat = useOpenNewChat();
  return (
    <Screen header={<LargeHeader title="Tasks" />}>
      <EmptyState
        icon={Repeat}
        title="No tasks yet"
        description="Checks that repeat by themselves appear here, such as a weekly look at a price."
        action={{
          label: 'Follow a price',
          onPress: () => openNewChat('Tell me when a price drops'),
        }}
      />
    </Screen>
  );
}
