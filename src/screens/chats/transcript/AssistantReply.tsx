import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { ScalePressable } from '../../../ui/ScalePressable';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { SIZE, SPACING, useTheme } from '../../../ui/theme';
import { Markdown } from '../../markdown/Markdown';

interface AssistantReplyProps {
  text: string;
  reasoning: string;
  isStreaming: boolean;
}

export function AssistantReply({
  text,
  reasoning,
  isStreaming,
}: AssistantReplyProps): ReactElement {
  return (
    <View>
      {reasoning !== '' && <Reasoning text={reasoning} isInProgress={isStreaming && text === ''} />}
      <View style={styles.text}>
        <Markdown text={text} />
      </View>
    </View>
  );
}

/** Shown between sending and the first chunk of the reply. */
export function WaitingIndicator(): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.line}>
      <Spinner size={16} />
      <Text variant="small" color="textSecondary">
        Thinking
      </Text>
    </View>
  );
}

function Reasoning({ text, isInProgress }: { text: string; isInProgress: boolean }): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ScalePressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.line}
      >
        {isInProgress ? (
          <Spinner size={16} />
        ) : (
          <Icon icon={Lightbulb} color="textSecondary" size={16} />
        )}
        <Text variant="small" color="textSecondary">
          {isInProgress ? 'Thinking' : 'Reasoning'}
        </Text>
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} color="textSecondary" size={14} />
      </ScalePressable>
      {isExpanded && (
        <View style={[styles.reasoning, { borderLeftColor: colors.border }]}>
          <Markdown text={text} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: SPACING.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: SIZE.target,
  },
  reasoning: {
    marginBottom: SPACING.sm,
    marginLeft: 7,
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
  },
});
