import { VIDEO_KIND_LABELS } from '@veteran-fitness/core/contract';
import { PALETTE } from '@veteran-fitness/core/palette';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { clipSource } from '@/lib/media/clip-cache';
import { prefetchClips } from '@/lib/media/prefetch-clips';
import { classes } from '@/lib/theme';
import { useIsOffline } from '@/stores/connection';

const FILL = StyleSheet.create({ view: { position: 'absolute', width: '100%', height: '100%' } }).view;

interface ClipProps {
  videoKey: string;
  playing: boolean;
  onFail: () => void;
}

function Clip({ videoKey, playing, onFail }: ClipProps): ReactElement {
  // Chosen once, so that a download finishing does not restart the clip.
  const [source] = useState(() => clipSource(videoKey));
  const player = useVideoPlayer(source, (created) => {
    created.loop = true;
    created.muted = true;
    // Without this, iOS stops the member's music even for a muted clip.
    created.audioMixingMode = 'mixWithOthers';
    created.keepScreenOnWhilePlaying = false;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => void prefetchClips([{ video_key: videoKey }]), [videoKey]);
  useEffect(() => {
    if (status === 'error') onFail();
  }, [status, onFail]);
  useEffect(() => {
    if (status !== 'readyToPlay') return;
    if (playing) player.play();
    else player.pause();
  }, [player, playing, status]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      contentFit="contain"
      // Android's default surface ignores rounded corners.
      surfaceType="textureView"
      style={FILL}
    />
  );
}

interface ExerciseVideoProps {
  exercise: Exercise;
  playing?: boolean;
  /** Takes the height that is left over, in place of a fixed shape. */
  grow?: boolean;
  /** Shown under "Video unavailable". */
  fallback?: ReactNode;
}

export function ExerciseVideo({
  exercise,
  playing = true,
  grow,
  fallback,
}: ExerciseVideoProps): ReactElement {
  const { title, video_key, video_kind } = exercise;
  // A clip that failed gets another try when the connection changes.
  const attempt = `${video_key} ${useIsOffline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  if (!video_key || failedAttempt === attempt) {
    return (
      <View className={classes('justify-center gap-3 rounded-lg bg-fill p-4', grow ? 'grow' : 'min-h-40')}>
        <View className="flex-row items-center justify-center gap-2">
          <Icon shape={VideoOff} tone="muted" />
          <Text variant="strong" tone="muted">
            Video unavailable
          </Text>
        </View>
        {fallback}
      </View>
    );
  }
  const kind = VIDEO_KIND_LABELS[video_kind ?? 'filmed'];
  return (
    <View className={classes('gap-1', grow && 'grow')}>
      <View
        accessible
        role="img"
        aria-label={`${kind} of ${title}`}
        className={classes('overflow-hidden rounded-lg bg-fill', grow ? 'min-h-44 grow' : 'aspect-[4/3]')}
        // Animated clips are drawn on the light fill, so their margins match them in the dark theme too.
        style={video_kind === 'animated' && { backgroundColor: PALETTE.light.fill }}
      >
        <Clip
          key={video_key}
          videoKey={video_key}
          playing={playing}
          onFail={() => setFailedAttempt(attempt)}
        />
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        {kind}
      </Text>
    </View>
  );
}
