import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { TextInput } from '../../../ui/TextInput';
import { SIZE, TYPOGRAPHY } from '../../../ui/theme';

const MAX_HEIGHT = 154;
/** More characters than `MAX_HEIGHT` can show. */
const MAX_MEASURED_LENGTH = 1000;

interface ComposerInputProps {
  text: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

/** A multiline input. An invisible copy of its text or placeholder sets its height. */
export function ComposerInput({
  text,
  placeholder,
  onChangeText,
}: ComposerInputProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text aria-hidden style={[styles.text, styles.measurement]}>
        {/* Without a trailing character, a final line break adds no line. */}
        {`${text.slice(0, MAX_MEASURED_LENGTH) || placeholder}\u200B`}
      </Text>
      <TextInput
        multiline
        aria-label="Message"
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        style={[StyleSheet.absoluteFill, styles.text]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: SIZE.target, maxHeight: MAX_HEIGHT, overflow: 'hidden' },
  text: {
    lineHeight: TYPOGRAPHY.body.lineHeight,
    paddingTop: 11,
    paddingBottom: 11,
    paddingLeft: 10,
    paddingRight: 6,
    textAlignVertical: 'top',
  },
  measurement: { opacity: 0 },
});
