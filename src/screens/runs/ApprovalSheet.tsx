import { useState, type ReactElement } from 'react';
import type { Approval } from '../../core/approvals/Approval';
import { MAX_MESSAGE_LENGTH } from '../../core/chats/Chat';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useServices } from '../services/useServices';
import { ApprovalButtons, type AttemptResult } from './ApprovalButtons';
import { ApprovalFacts } from './ApprovalFacts';
import { ApprovalHeader } from './ApprovalHeader';
import { PageScreenshot } from './PageScreenshot';

interface ApprovalSheetProps {
  runId: string;
  approval: Approval;
  pageUrl: string | undefined;
  onClose: () => void;
}

export function ApprovalSheet({
  runId,
  approval,
  pageUrl,
  onClose,
}: ApprovalSheetProps): ReactElement {
  const { runs } = useServices();
  const [isChanging, setIsChanging] = useState(false);
  const [note, setNote] = useState('');
  const [result, setResult] = useState<AttemptResult>(null);
  const isLargeText = useIsLargeText();
  const header = <ApprovalHeader approval={approval} pageUrl={pageUrl} />;
  const sheetProps = { title: approval.title, header, onClose };

  if (isChanging) {
    const footer = (
      <>
        <Button
          label="Send to the assistant"
          isDisabled={!note.trim()}
          onPress={() => runs.requestChange(runId, approval.id, note.trim())}
        />
        <Button label="Back" variant="secondary" onPress={() => setIsChanging(false)} />
      </>
    );
    return (
      <Sheet {...sheetProps} footer={footer}>
        <TextField
          label="What should change?"
          hint="You’ll be asked again before anything is final."
          placeholder="Make it 8:30 instead"
          value={note}
          onChangeText={setNote}
          maxLength={MAX_MESSAGE_LENGTH}
          multiline
          autoFocus
        />
      </Sheet>
    );
  }

  const buttons = (
    <ApprovalButtons
      runId={runId}
      approvalId={approval.id}
      result={result}
      onResultChange={setResult}
      onChange={() => setIsChanging(true)}
    />
  );
  // With large text, pinned buttons would cover the facts that the user approves.
  return (
    <Sheet {...sheetProps} footer={!isLargeText && buttons}>
      {approval.screenshotPath ? (
        <PageScreenshot
          path={approval.screenshotPath}
          label={
            approval.isHeldRequest ? 'The page' : `The page, with “${approval.actionLabel}” marked`
          }
          centerY={approval.targetCenterY}
        />
      ) : null}
      <ApprovalFacts approval={approval} />
      {isLargeText && buttons}
    </Sheet>
  );
}
