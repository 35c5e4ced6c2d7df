import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';

import { SignOutSheet } from './SignOutSheet';

/** Shown after sign-in until the profile has been read. */
export function ProfileLoadingScreen({ query }: ComponentProps<typeof QueryFallback>): ReactNode {
  const { t } = useTranslation('profile');
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen>
      <ScrollBody>
        <QueryFallback query={query} />
        {query.error !== null && (
          <Button
            variant="plain"
            label={t('sign_out.label')}
            onPress={() => setIsSigningOut(true)}
          />
        )}
      </ScrollBody>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
