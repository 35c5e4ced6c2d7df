import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { OfflineHint } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusView } from '@/components/StatusView';
import { Caption, Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { MAX_PORTFOLIO_ITEM_COUNT } from '@/domain/limits';
import { getPortfolioAttemptIds, type Portfolio } from '@/domain/portfolio';
import { usePortfolio } from '@/hooks/queries/portfolio';
import { useIsOnline } from '@/hooks/useIsOnline';
import { layout } from '@/styles/layout';

import { PortfolioItemCard } from './PortfolioItemCard';
import { ShareCard } from './ShareCard';

function PortfolioContent({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { title, intro } = portfolio;
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const attemptIds = getPortfolioAttemptIds(portfolio);
  const isEmpty = attemptIds.length === 0;
  const isShared = portfolio.shareSlug !== null;

  return (
    <>
      <TouchableCard
        accessibilityHint={t('edit_text')}
        onPress={() => navigation.navigate('PortfolioText', { title, intro })}
        style={layout.topAlignedRow}
      >
        <View style={layout.rowBody}>
          <Text variant="title">{title || t('title.missing')}</Text>
          <Caption numberOfLines={3}>{intro || t('intro.missing')}</Caption>
        </View>
        <Icon name="pencil" size={20} />
      </TouchableCard>
      {(isShared || !isEmpty) && <ShareCard isShared={isShared} />}

      {isEmpty ? (
        <StatusView
          illustration="conversation"
          title={t('empty.title')}
          message={t('empty.message', { max: MAX_PORTFOLIO_ITEM_COUNT })}
        />
      ) : (
        <SectionHeader
          title={t('item_count', { total: attemptIds.length, max: MAX_PORTFOLIO_ITEM_COUNT })}
        />
      )}
      {attemptIds.map((attemptId, index) => (
        <PortfolioItemCard
          key={attemptId}
          attemptId={attemptId}
          index={index}
          itemCount={attemptIds.length}
        />
      ))}
      {attemptIds.length < MAX_PORTFOLIO_ITEM_COUNT && (
        <Button
          variant={isEmpty ? 'solid' : 'outline'}
          icon="plus"
          label={t('add_answer')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('PortfolioPicker')}
        />
      )}
      <OfflineHint />
    </>
  );
}

export function PortfolioScreen(): ReactNode {
  const { t } = useTranslation();
  const portfolioQuery = usePortfolio();
  return (
    <Screen isTab>
      <TopBar isTab title={t('tab.Portfolio')} />
      <ScrollBody>
        {portfolioQuery.data ? (
          <PortfolioContent portfolio={portfolioQuery.data} />
        ) : (
          <QueryFallback query={portfolioQuery} />
        )}
      </ScrollBody>
    </Screen>
  );
}
