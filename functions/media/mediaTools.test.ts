import { systemMediaTools } from '@/dev/mediaTools';

import { InvalidMediaError, runMediaTool } from './mediaTools';

const ENDLESS_INPUT = ['-f', 'lavfi', '-i', 'anullsrc'];

test('does not report a missing encoder as invalid media', async () => {
  const toolArguments = [...ENDLESS_INPUT, '-c:a', 'nonexistent', '-f', 'null', '-'];
  const error = await runMediaTool(systemMediaTools.ffmpegPath, toolArguments).catch(
    reason => reason,
  );
  expect(error.message).toContain('Unknown encoder');
  expect(error).not.toBeInstanceOf(InvalidMediaError);
});

test('stops a running tool when the signal aborts', async () => {
  const controller = new AbortController();
  const result = runMediaTool(
    systemMediaTools.ffmpegPath,
    [...ENDLESS_INPUT, '-f', 'null', '-'],
    controller.signal,
  );
  controller.abort();
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
