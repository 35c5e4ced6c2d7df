import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useDependencies } from '@/dependencies';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { MainScreenProps } from '@/navigation/routes';

import type { Recorder } from './recorder/recorder';
import { isCapturing } from './recorder/recorderMachine';
import { useRecorder } from './recorder/useRecorder';
import { RecorderOverlay } from './RecorderOverlay';
import { RecorderProblem } from './RecorderProblem';

interface RecorderCameraProps {
  recorder: Recorder;
  isPreviewOnly: boolean;
}

const RecorderCamera = memo(({ recorder, isPreviewOnly }: RecorderCameraProps): ReactNode => {
  const { Camera } = useDependencies();
  return (
    <Camera
      ref={recorder.cameraRef}
      isPreviewOnly={isPreviewOnly}
      onReady={() => recorder.dispatch({ type: 'cameraReady' })}
      onError={failure => recorder.dispatch({ type: 'interrupted', failure })}
    />
  );
});

export function RecordScreen({ navigation, route }: MainScreenProps<'Record'>): ReactNode {
  const { question, mockInterviewId } = route.params;
  const { t } = useTranslation('practice');
  const styles = useStyleSheet(themedStyles);
  const { permissions } = useDependencies();
  const recorder = useRecorder(question, mockInterviewId);
  const state = useStore(recorder.store);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useAnnouncement(t(`phase.${state.phase}`));
  usePreventRemove(isCapturing(state), ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (state.phase === 'saved') {
      navigation.replace('Review', { attemptId: state.attemptId });
    }
  }, [navigation, state]);

  // A mock interview allows one retake, which only Review offers.
  const leaveMode = mockInterviewId ? 'stop' : 'discard';
  function confirmLeave(action: NavigationAction): void {
    if (leaveMode === 'stop') {
      recorder.dispatch({ type: 'stopRequested' });
    } else {
      recorder.discard();
      navigation.dispatch(action);
    }
  }

  if (state.phase === 'permissionDenied') {
    return (
      <RecorderProblem
        illustration="camera"
        title={t('phase.permissionDenied')}
        message={t('permission_explanation')}
        actionLabel={t('open_settings')}
        onAction={permissions.openSettings}
      />
    );
  }
  if (state.phase === 'failed') {
    return (
      <RecorderProblem
        illustration="problem"
        title={t('phase.failed')}
        message={t(`failure.${state.failure}`)}
        actionLabel={t('retake')}
        onAction={() => navigation.replace('Record', route.params)}
      />
    );
  }
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {state.phase !== 'checkingPermission' && state.phase !== 'saved' && (
        <RecorderCamera recorder={recorder} isPreviewOnly={state.phase === 'narrating'} />
      )}
      <RecorderOverlay
        question={question}
        state={state}
        dispatch={recorder.dispatch}
        onClose={navigation.goBack}
      />
      {blockedAction && isCapturing(state) && (
        <ConfirmSheet
          isDestructive
          title={t(`leave.${leaveMode}.title`)}
          message={t(`leave.${leaveMode}.message`)}
          confirmLabel={t(`leave.${leaveMode}.confirm`)}
          cancelLabel={t('keep_recording')}
          onConfirm={() => confirmLeave(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </View>
  );
}

const themedStyles = StyleService.create({
  screen: { flex: 1, backgroundColor: 'video-background' },
});
