import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { DETAIL_RETENTION_DAYS, LOG_RETENTION_MONTHS } from '../../core/retention/retentionPeriods';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../navigation/routes';
import { useBackupActions } from './useBackupActions';

export function BackupScreen({ navigation, route }: ScreenProps<'Backup'>): ReactElement {
  const { pendingAction, failure, startAction } = useBackupActions();
  const isOnboarding = route.params?.isOnboarding ?? false;
  return (
    <Screen
      // A new key scrolls back to the banner.
      key={failure?.title}
      header={
        <Header
          title={isOnboarding ? 'Restore a backup' : 'Back up and restore'}
          onBack={navigation.goBack}
        />
      }
    >
      {failure && <Banner tone="danger" icon={CircleAlert} {...failure} />}
      <ListGroup footer="A backup is one file that you keep. It has no password, so store it somewhere private.">
        <ListRow
          title="In a backup"
          subtitle="Chats, tasks, files, your details, settings and spending"
          leading={<IconTile icon={MessageCircle} />}
        />
        <ListRow
          title="Never in a backup"
          subtitle="Keys, site sign-ins and the permissions you gave"
          leading={<IconTile icon={KeyRound} tone="neutral" />}
        />
        <ListRow
          title="After a restore"
          subtitle="Enter your keys again. Tasks stay paused until you do."
          leading={<IconTile icon={Repeat} tone="info" />}
        />
      </ListGroup>
      {!isOnboarding && (
        <Button
          label="Back up now"
          icon={Share}
          isLoading={pendingAction === 'backup'}
          isDisabled={pendingAction === 'restore'}
          onPress={() => startAction('backup')}
        />
      )}
      <Button
        label="Restore from a file"
        icon={ArchiveRestore}
        variant={isOnboarding ? 'primary' : 'secondary'}
        isLoading={pendingAction === 'restore'}
        isDisabled={pendingAction === 'backup'}
        onPress={() => startAction('restore')}
      />
      {!isOnboarding && (
        <ListGroup
          title="How long this phone keeps things"
          footer="A confirmation’s screenshot stays as long as its chat."
        >
          <ListRow title="Chats and files" value="Until deleted" />
          <ListRow title="Page screenshots" value={`${DETAIL_RETENTION_DAYS} days`} />
          <ListRow title="Logs and task history" value={`${LOG_RETENTION_MONTHS} months`} />
        </ListGroup>
      )}
    </Screen>
  );
}
