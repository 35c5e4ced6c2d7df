import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { SwitchRow } from '@/components/ListRow';
import { ErrorNotice, Notice, OfflineHint } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { Attempt } from '@/domain/attempt';
import { MAX_PORTFOLIO_ITEM_COUNT } from '@/domain/limits';
import { isPersonalQuestionId } from '@/domain/question';
import { useSetPublished } from '@/hooks/queries/attemptMutations';
import { useEditPortfolioItems, usePortfolio } from '@/hooks/queries/portfolio';
import { useUpdateProfile, useUser } from '@/hooks/queries/user';
import { useIsOnline } from '@/hooks/useIsOnline';

export function SharingSection({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation('community');
  const isOnline = useIsOnline();
  const { hasAcceptedGuidelines } = useUser();
  const updateProfile = useUpdateProfile();
  const setPublished = useSetPublished(attempt);
  const editPortfolioItems = useEditPortfolioItems();
  const portfolioItems = usePortfolio().data?.items ?? [];
  const [isConfirming, setIsConfirming] = useState(false);

  const isHidden = attempt.visibility === 'hidden';
  const isPersonal = isPersonalQuestionId(attempt.questionId);
  const isInPortfolio = portfolioItems.some(item => item.attemptId === attempt.id);
  const isPortfolioFull = !isInPortfolio && portfolioItems.length >= MAX_PORTFOLIO_ITEM_COUNT;

  function changePublished(isPublished: boolean): void {
    if (isPublished && !hasAcceptedGuidelines) {
      setIsConfirming(true);
    } else {
      setPublished.mutate(isPublished);
    }
  }

  function acceptAndPublish(): void {
    setIsConfirming(false);
    updateProfile.mutate({ hasAcceptedGuidelines: true });
    setPublished.mutate(true);
  }

  function changeInPortfolio(isIncluded: boolean): void {
    editPortfolioItems.mutate(attemptIds =>
      isIncluded ? [...attemptIds, attempt.id] : attemptIds.filter(id => id !== attempt.id),
    );
  }

  return (
    <>
      <SectionHeader title={t('sharing.title')} />
      {isHidden && <Notice tone="warning" message={t('sharing.under_review')} />}
      <RowGroup>
        <SwitchRow
          icon="users-round"
          label={t('sharing.publish')}
          description={t(isPersonal ? 'sharing.personal_question' : 'sharing.publish_description')}
          value={attempt.visibility === 'public'}
          isDisabled={!isOnline || isHidden || isPersonal}
          isLoading={setPublished.isPending}
          onChange={changePublished}
        />
        <SwitchRow
          icon="briefcase-business"
          label={t('sharing.portfolio')}
          description={t(
            isPortfolioFull ? 'sharing.portfolio_full' : 'sharing.portfolio_description',
          )}
          value={isInPortfolio}
          isDisabled={!isOnline || isPortfolioFull}
          isLoading={editPortfolioItems.isPending}
          onChange={changeInPortfolio}
        />
      </RowGroup>
      <OfflineHint />
      <ErrorNotice error={setPublished.error ?? editPortfolioItems.error} />
      {isConfirming && (
        <ConfirmSheet
          title={t('guidelines.title')}
          message={t('guidelines.visibility')}
          confirmLabel={t('guidelines.confirm')}
          onConfirm={acceptAndPublish}
          onClose={() => setIsConfirming(false)}
        >
          <Text variant="cardTitle">{t('guidelines.heading')}</Text>
          <Text color="text-secondary">{t('guidelines.rules')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
