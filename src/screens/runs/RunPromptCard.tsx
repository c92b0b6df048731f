import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { match } from 'ts-pattern';
import type { ConsentRequest } from '../../core/approvals/Authorization';
import type { Question, Run } from '../../core/runs/Run';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useServices } from '../services/useServices';
import { describeManualControl } from './describeRun';
import { DetailRows } from './DetailRows';

/** What a waiting run asks of the user, with the controls that answer it. */
export function RunPromptCard({ run }: { run: Run }): ReactElement | null {
  const navigation = useAppNavigation();
  const runId = run.id;
  return match(run.prompt)
    .with(null, () => null)
    .with({ kind: 'consent' }, ({ consent }) => <ConsentPrompt runId={runId} consent={consent} />)
    .with({ kind: 'question' }, ({ question }) => (
      <QuestionPrompt runId={runId} question={question} />
    ))
    .with({ kind: 'approval' }, ({ approvalId }) => {
      const approval = run.approvals.find(({ id }) => id === approvalId);
      return (
        <PromptFrame title={approval?.title} description={approval?.recipient}>
          <Button
            label="Review"
            variant="inverse"
            size="small"
            onPress={() => navigation.navigate('Approval', { runId })}
          />
        </PromptFrame>
      );
    })
    .with({ kind: 'manual_control' }, ({ manualControl }) => {
      const { title, description, actionLabel } = describeManualControl(manualControl);
      return (
        <PromptFrame title={title} description={description}>
          <Button
            label={actionLabel}
            variant="inverse"
            size="small"
            onPress={() => navigation.navigate('RunViewer', { runId })}
          />
        </PromptFrame>
      );
    })
    .exhaustive();
}

function ConsentPrompt(props: { runId: string; consent: ConsentRequest }): ReactElement {
  const { runs } = useServices();
  const { title, description, details, confirmLabel } = props.consent;
  return (
    <PromptFrame title={title} description={description}>
      {details.length > 0 && <DetailRows rows={details} />}
      <View style={styles.buttons}>
        <Button
          label="Not now"
          variant="surface"
          size="small"
          style={styles.button}
          onPress={() => runs.answerConsent(props.runId, false)}
        />
        <Button
          label={confirmLabel}
          variant="inverse"
          size="small"
          style={styles.button}
          onPress={() => runs.answerConsent(props.runId, true)}
        />
      </View>
    </PromptFrame>
  );
}

function QuestionPrompt({ runId, question }: { runId: string; question: Question }): ReactElement {
  const { runs } = useServices();
  const hasChoices = question.choices.length > 0;
  return (
    <PromptFrame
      title={question.text}
      description={hasChoices ? 'Choose one, or answer in the chat.' : 'Answer in the chat.'}
    >
      {hasChoices && (
        <View style={styles.buttons}>
          {question.choices.map((choice, index) => (
            <Button
              key={index}
              label={choice}
              variant="surface"
              size="small"
              style={styles.button}
              onPress={() => runs.answerQuestion(runId, choice)}
            />
          ))}
        </View>
      )}
    </PromptFrame>
  );
}

interface PromptFrameProps {
  title?: string;
  description?: string;
  children: ReactNode;
}

function PromptFrame({ title, description, children }: PromptFrameProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card tone="warning">
      <View aria-live="polite" style={styles.heading}>
        {!isLargeText && <Icon icon={Hand} color="warning" />}
        <View style={styles.text}>
          <Text weight="semibold">{title}</Text>
          <Text variant="small">{description}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
