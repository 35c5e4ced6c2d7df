import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { AppState } from 'react-native';
import Video from 'react-native-video';

import { VideoPlayer } from './VideoPlayer';

jest.mock('react-native-video', () => jest.fn());

const nativePlayer = { seek: jest.fn(), resume: jest.fn(), pause: jest.fn() };
const getVideoProps = () => Video.mock.lastCall[0];

function MockVideo({ ref }) {
  useImperativeHandle(ref, () => nativePlayer);
  return null;
}

function renderPlayer(overrides = {}) {
  const props = {
    ref: createRef(),
    uri: 'file:///documents/answer.mp4',
    accessibilityLabel: 'Your answer',
    onError: jest.fn(),
    ...overrides,
  };
  return { props, view: render(<VideoPlayer {...props} />) };
}

beforeEach(() => {
  jest.clearAllMocks();
  Video.mockImplementation(MockVideo);
});

test('starts paused with the native controls', () => {
  renderPlayer();
  getVideoProps().onLoad();

  expect(getVideoProps()).toMatchObject({ controls: true, paused: true });
  expect(nativePlayer.resume).not.toHaveBeenCalled();
});

test('plays through the speaker in iOS silent mode', () => {
  renderPlayer();

  expect(getVideoProps()).toMatchObject({ audioOutput: 'speaker', ignoreSilentSwitch: 'ignore' });
  expect(getVideoProps().disableAudioSessionManagement).toBeUndefined();
});

test('does not apply `paused` again when its parent renders', () => {
  const { props, view } = renderPlayer();

  view.rerender(<VideoPlayer {...props} onError={jest.fn()} />);

  expect(Video).toHaveBeenCalledTimes(1);
});

test.each([0, 12.5])('plays from autoPlayFromSec %d on the first load only', autoPlayFromSec => {
  renderPlayer({ autoPlayFromSec });

  getVideoProps().onLoad();
  getVideoProps().onLoad();

  expect(nativePlayer.seek.mock.calls).toEqual([[autoPlayFromSec]]);
  expect(nativePlayer.resume).toHaveBeenCalledTimes(1);
});

test('seeks and plays on playFrom', () => {
  const { props } = renderPlayer();
  getVideoProps().onLoad();

  props.ref.current.playFrom(8);

  expect(nativePlayer.seek).toHaveBeenCalledWith(8);
  expect(nativePlayer.resume).toHaveBeenCalledTimes(1);
});

test('defers playFrom until the current uri has loaded', () => {
  const { props, view } = renderPlayer();
  getVideoProps().onLoad();
  view.rerender(<VideoPlayer {...props} uri="file:///documents/retake.mp4" />);

  props.ref.current.playFrom(8);

  expect(nativePlayer.seek).not.toHaveBeenCalled();
  getVideoProps().onLoad();
  expect(nativePlayer.seek).toHaveBeenCalledWith(8);
});

test('pauses when the app moves to the background', () => {
  renderPlayer();

  AppState.addEventListener.mock.lastCall[1]('background');

  expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
});

test('reports a playback error to the latest onError', () => {
  const { props, view } = renderPlayer();
  const onError = jest.fn();
  view.rerender(<VideoPlayer {...props} onError={onError} />);

  getVideoProps().onError({ error: {} });

  expect(onError).toHaveBeenCalledTimes(1);
});
