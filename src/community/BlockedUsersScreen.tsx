import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice, OfflineHint } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useAuthorName } from '@/hooks/queries/community';
import { useSetUserBlocked, useUser } from '@/hooks/queries/user';
import { useIsOnline } from '@/hooks/useIsOnline';
import { layout } from '@/styles/layout';

function BlockedUserCard({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('community');
  const isOnline = useIsOnline();
  const name = useAuthorName(userId).data ?? t('unknown_author');
  const setUserBlocked = useSetUserBlocked();
  return (
    <Card>
      <View style={layout.row}>
        <Avatar name={name} />
        <Text variant="cardTitle" style={layout.fill}>
          {name}
        </Text>
        <Button
          variant="plain"
          label={t('blocked.unblock')}
          isDisabled={!isOnline}
          isLoading={setUserBlocked.isPending}
          onPress={() => setUserBlocked.mutate({ userId, isBlocked: false })}
        />
      </View>
      <ErrorNotice error={setUserBlocked.error} />
    </Card>
  );
}

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation(['community', 'profile']);
  const { blockedUserIds } = useUser();
  return (
    <Screen>
      <TopBar title={t('profile:blocked_people')} />
      <FlatList
        data={blockedUserIds}
        keyExtractor={userId => userId}
        renderItem={({ item }) => <BlockedUserCard userId={item} />}
        ListEmptyComponent={
          <StatusView
            illustration="conversation"
            title={t('blocked.empty_title')}
            message={t('blocked.empty_message')}
          />
        }
        ListFooterComponent={blockedUserIds.length > 0 ? <OfflineHint /> : null}
        contentContainerStyle={layout.pageContent}
      />
    </Screen>
  );
}
