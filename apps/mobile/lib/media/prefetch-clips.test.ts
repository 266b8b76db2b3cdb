import { File } from 'expo-file-system';
import { mediaUrl } from '@/lib/api/client';
import { files } from '@/testing/expo-file-system';
import { clipSource } from './clip-cache';
import { prefetchClips } from './prefetch-clips';

test('a clip plays from its file once it is whole, and is fetched no more', async () => {
  const routine = [{ video_key: 'a.mp4' }, { video_key: null }, { video_key: 'b.mp4' }];
  File.downloadFileAsync.mockImplementationOnce(async (_url, halfWritten) => {
    files.add(halfWritten.uri);
    throw new Error('Connection lost');
  });
  await prefetchClips(routine);
  expect(['a.mp4', 'b.mp4'].map(clipSource)).toEqual([mediaUrl('a.mp4'), 'file:///cache/clips/b.mp4']);

  await Promise.all([prefetchClips(routine), prefetchClips(routine)]);
  expect(clipSource('a.mp4')).toBe('file:///cache/clips/a.mp4');
  expect(File.downloadFileAsync.mock.calls.map(([url]) => url)).toEqual(
    ['a.mp4', 'b.mp4', 'a.mp4'].map(mediaUrl),
  );
});
