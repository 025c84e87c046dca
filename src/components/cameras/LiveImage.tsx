import {useAtomValue} from 'jotai';
import VideoOffIcon from 'lucide-react-native/icons/video-off';
import {useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {resolveImage} from '@/api/remoteImage';
import {isForegroundAtom} from '@/atoms/device';
import Icon from '@/components/Icon';
import LoadingState from '@/components/LoadingState';
import Text from '@/components/Text';
import {formatAge} from '@/domain/formatTime';
import {useSession} from '@/runtime/SessionProvider';

const REFRESH_DELAY_MS = 5000;

interface Props {
  path: string;
  label: string;
}

/** Reloads the image at `path`. Each frame loads over the last one, so the view never flashes. */
export default function LiveImage({path, label}: Props) {
  const session = useSession();
  const isForeground = useAtomValue(isForegroundAtom);
  // A frame is identified by the time of its request.
  const [requestedMs, setRequestedMs] = useState(Date.now);
  const [loadedMs, setLoadedMs] = useState(0);
  const [failedMs, setFailedMs] = useState(0);
  const isSettled = requestedMs === Math.max(loadedMs, failedMs);
  const hasFailed = failedMs > loadedMs;
  const frameTimesMs = [...new Set([loadedMs, requestedMs])].filter(
    frameMs => frameMs > 0 && frameMs !== failedMs,
  );

  useEffect(() => {
    if (!isSettled || !isForeground) {
      return;
    }
    const timer = setTimeout(
      () => setRequestedMs(Date.now()),
      REFRESH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isSettled, isForeground]);

  const pictureAge =
    loadedMs > 0 ? ` This picture is from ${formatAge(loadedMs)}.` : '';
  return (
    <View className="gap-1">
      <View className="aspect-video items-center justify-center overflow-hidden rounded-xl bg-fill">
        {loadedMs === 0 &&
          (hasFailed ? (
            <Icon icon={VideoOffIcon} color="muted" size={32} />
          ) : (
            <LoadingState />
          ))}
        {frameTimesMs.map(frameMs => (
          <Image
            key={frameMs}
            alt={label}
            aria-hidden={frameMs !== frameTimesMs[0]}
            source={resolveImage(session, `${path}?requestedAt=${frameMs}`)}
            resizeMode="contain"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
            onLoad={() => setLoadedMs(frameMs)}
            onError={() => setFailedMs(frameMs)}
          />
        ))}
      </View>
      <Text variant="footnote">
        {hasFailed
          ? `Can't reach this camera. Still trying.${pictureAge}`
          : "The road agency's latest picture. It updates by itself."}
      </Text>
    </View>
  );
}
