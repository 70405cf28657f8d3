import { useEffect, useRef, useState } from 'react';
import type { Shutter } from '../../device/camera';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import { usePresent } from '../ui';
import { NameAndTagSheet } from './NameAndTagSheet';

export function useCapture() {
  const { newPhotos, temporary } = useServices();
  const present = usePresent();
  const shutter = useRef<Shutter>(null);
  const [still, setStill] = useState<string | null>(null);
  const [lastTags, setLastTags] = useState<string[]>([]);

  // Retake, Use Photo and leaving all end here.
  useEffect(() => (still ? () => void temporary.discard(still) : undefined), [still, temporary]);

  const [capture, isCapturing] = useBusyAction(async () => {
    const uri = await shutter.current?.capture().catch(temporary.explainFailure);
    if (!uri) return;
    if (shutter.current) setStill(uri);
    else await temporary.discard(uri);
  });

  const [keep, isKeeping] = useBusyAction(async () => {
    if (!still) return;
    const photoKey = await newPhotos.saveCapture(still);
    const tags = await present<string[]>((close) => (
      <NameAndTagSheet photoKey={photoKey} lastTags={lastTags} close={close} />
    ));
    if (tags?.length) setLastTags(tags);
    setStill(null);
  });

  return { shutter, still, capture, isCapturing, keep, isKeeping, retake: () => setStill(null) };
}
