import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AgentBrowserView } from '../../../modules/agent-browser/src/AgentBrowserView';
import type { BrowserViewProps } from '../../core/browser/Browser';

export function BrowserView({ sessionId, isInteractive }: BrowserViewProps): ReactElement {
  return (
    <AgentBrowserView
      sessionId={sessionId}
      isInteractive={isInteractive}
      // A screen reader activates controls without a touch, which the native view cannot block.
      accessibilityElementsHidden={!isInteractive}
      importantForAccessibility={isInteractive ? 'auto' : 'no-hide-descendants'}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
