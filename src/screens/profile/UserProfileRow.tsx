import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EMPTY_USER_PROFILE, userProfileSetting } from '../../core/profile/UserProfile';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { RADIUS, SIZE, useTheme } from '../../ui/theme';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useSetting } from '../services/useSetting';

export function UserProfileRow(): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { firstName, lastName } = useSetting(userProfileSetting) ?? EMPTY_USER_PROFILE;
  const names = [firstName, lastName].filter((name) => name !== '');
  const initials = names.map(([firstLetter]) => firstLetter?.toUpperCase()).join('');
  return (
    <ListRow
      title={names.join(' ') || 'Your details'}
      subtitle="Details used to fill in forms"
      onPress={() => navigation.navigate('UserProfile')}
      leading={
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.accentFill }]}>
          {initials ? (
            <Text weight="semibold" color="accent" allowFontScaling={false}>
              {initials}
            </Text>
          ) : (
            <Icon icon={UserRound} color="accent" />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
