import KeyRound from 'lucide-react-native/icons/key-round';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { providerDefinitions } from '../../core/providers/providerDefinitions';
import { Button } from '../../ui/Button';
import { Icon, type IconComponent } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { useBiometricName } from '../services/useBiometricName';
import { useOpenUrl } from '../services/useOpenUrl';
import { NoProviderButton } from './NoProviderButton';

const MIN_FULL_HEADLINE_WIDTH = 360;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  const isNarrow = useWindowDimensions().width < MIN_FULL_HEADLINE_WIDTH;
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label="Add provider"
            onPress={() => navigation.navigate('ProviderEdit', { isOnboarding: true })}
          />
          <NoProviderButton />
        </>
      }
    >
      <View style={styles.introduction}>
        <View style={[styles.logo, { backgroundColor: colors.accent }]}>
          <Icon icon={MousePointerClick} color="onAccent" size={36} />
        </View>
        <View style={styles.headline}>
          <Text role="heading" variant="display" style={isNarrow && styles.narrowHeadline}>
            {'Hand off the errand.\nKeep the last word.'}
          </Text>
          <Text color="textSecondary">
            It books, compares and keeps watch on real websites, using the AI provider you choose.
          </Text>
        </View>
        <Features />
      </View>
      <View style={styles.links}>
        <Button
          label="Where do I get a key?"
          variant="plain"
          size="small"
          onPress={() => openUrl(providerDefinitions.gemini.keyUrl)}
        />
        <Button
          label="Restore a backup"
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Backup', { isOnboarding: true })}
        />
      </View>
    </Screen>
  );
}

function Features(): ReactElement {
  const biometricName = useBiometricName();
  return (
    <View style={styles.features}>
      <Feature
        icon={ScanFace}
        title="You approve the final step"
        description={`Nothing is paid, booked or sent without ${biometricName}.`}
      />
      <Feature
        icon={KeyRound}
        title="Your key, your bill"
        description="Pay your provider directly. See what each job costs."
      />
      <Feature
        icon={Smartphone}
        title="No account, no tracking"
        description="Chats are stored on this phone. Messages and pages go only to your provider."
      />
    </View>
  );
}

interface FeatureProps {
  icon: IconComponent;
  title: string;
  description: string;
}

function Feature({ icon, title, description }: FeatureProps): ReactElement {
  return (
    <View style={styles.feature}>
      <IconTile icon={icon} />
      <View style={styles.featureText}>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  content: { paddingBottom: 0 },
  introduction: { flexGrow: 1, gap: SPACING.lg + 4, padding: SPACING.sm, paddingTop: 40 },
  logo: {
    width: 68,
    height: 68,
    borderRadius: 20,
    borderCurve: 'continuous',
    alignItems: 'center',
    justifyContent: 'center',
  },
  headline: { gap: SPACING.sm },
  narrowHeadline: { fontSize: 26, lineHeight: 32 },
  features: { gap: SPACING.lg + 4, paddingTop: SPACING.md },
  feature: { flexDirection: 'row', gap: SPACING.md + 2 },
  featureText: { flex: 1 },
});
