import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { RowGroup, TouchableCard } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { Icon } from '@/components/Icon';
import { ControlRow, LinkRow, SwitchRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { Caption, Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useDependencies } from '@/dependencies';
import { useUpdateProfile, useUser } from '@/hooks/queries/user';
import { useSession } from '@/hooks/session/useSession';
import { APPEARANCE_PREFERENCES, useAppearance } from '@/hooks/useAppearance';
import { layout } from '@/styles/layout';

import { AccountSection } from './AccountSection';
import { SpeechRateRow } from './SpeechRateRow';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const { privacyPolicyUrl, supportEmail } = useDependencies().supportLinks;
  const { email } = useSession();
  const user = useUser();
  const appearance = useAppearance();
  const updateProfile = useUpdateProfile();
  const openLink = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });

  return (
    <Screen isTab>
      <TopBar isTab title={t('common:tab.Profile')} />
      <ScrollBody>
        <TouchableCard
          accessibilityHint={t('edit')}
          onPress={() => navigation.navigate('EditProfile')}
          style={layout.row}
        >
          <Avatar name={user.displayName} />
          <View style={layout.rowBody}>
            <Text variant="cardTitle">{user.displayName}</Text>
            <Caption>{user.targetRole ?? t('no_target_role')}</Caption>
            <Caption numberOfLines={1}>{email}</Caption>
          </View>
          <Icon name="pencil" size={20} />
        </TouchableCard>

        <SectionHeader title={t('practice_section')} />
        <ErrorNotice error={updateProfile.error} />
        <RowGroup>
          <LinkRow
            icon="file-text"
            label={t('resume')}
            description={t('resume_description')}
            onPress={() => navigation.navigate('Resume')}
          />
          <SwitchRow
            icon="volume-2"
            label={t('narration')}
            description={t('narration_description')}
            value={user.narrationOn}
            onChange={narrationOn => updateProfile.mutate({ narrationOn })}
          />
          <SpeechRateRow
            speechRate={user.speechRate}
            onChange={speechRate => updateProfile.mutate({ speechRate })}
          />
        </RowGroup>

        <SectionHeader title={t('settings_section')} />
        <RowGroup>
          <ControlRow icon="sun-moon" label={t('appearance.label')}>
            <ChipGroup
              label={t('appearance.label')}
              options={APPEARANCE_PREFERENCES}
              value={appearance.preference}
              getOptionLabel={option => t(`appearance.${option}`)}
              onChange={appearance.setPreference}
            />
          </ControlRow>
          <LinkRow
            icon="lock-keyhole"
            label={t('password')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <LinkRow
            icon="ban"
            label={t('blocked_people')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <LinkRow
            icon="shield-check"
            label={t('privacy')}
            onPress={() => openLink.mutate(privacyPolicyUrl)}
          />
          <LinkRow
            icon="life-buoy"
            label={t('support')}
            description={supportEmail}
            onPress={() => openLink.mutate(`mailto:${supportEmail}`)}
          />
        </RowGroup>
        {openLink.isError && <Notice tone="danger" message={t('link_failed')} />}
        <AccountSection />
      </ScrollBody>
    </Screen>
  );
}
