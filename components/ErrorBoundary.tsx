import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';

import { Button } from './Button';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { StatusView } from './StatusView';

function RenderErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  useHideSplashScreen();
  return (
    <Screen>
      <ScrollBody>
        <StatusView
          illustration="problem"
          title={t('render_error.title')}
          message={t('render_error.message')}
        >
          <Button variant="solid" label={t('try_again')} onPress={onRetry} />
        </StatusView>
      </ScrollBody>
    </Screen>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
