import type { Run } from '@shuttle/domain/contract/runs';
import { FIX_INTERVAL_MS } from '@shuttle/domain/contract/tracking';
import { useMutation } from '@tanstack/react-query';
import { useConnectivity } from '../../api/connectivity';
import { useServerTime } from '../../api/server-clock';
import { SettingsLink } from '../../platform/settings-link';
import type { LocationAccess } from '../../platform/types';
import { useStoredValue } from '../../storage/stored-value';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { resumeLocationSharing } from './driver-actions';
import { lastUploadMs } from './fix-queue';

const MAX_UPLOAD_GAP_MS = 4.5 * FIX_INTERVAL_MS;

const UPLOAD_GAP_TITLE = "Riders can't see your van";

const ACCESS_INSTRUCTIONS = {
  denied: 'Allow location for this app, so that riders can see the van.',
  approximate:
    'Allow precise location for this app. An approximate one cannot place the van on its route.',
  services_off: "Switch on the phone's location, so that riders can see the van.",
};

export function LocationAccessBanner({ access }: { access: LocationAccess | undefined }) {
  if (!access || access === 'granted') return null;
  return (
    <Banner
      tone="negative"
      icon="locate"
      title="A run needs your location"
      detail={ACCESS_INSTRUCTIONS[access]}
    >
      <SettingsLink />
    </Banner>
  );
}

export function UploadGapBanner({ run }: { run: Run }) {
  const latestContactMs = Math.max(
    useStoredValue(lastUploadMs),
    Date.parse(run.started_at ?? run.departs_at),
  );
  const hasGap = useServerTime((nowMs) => nowMs - latestContactMs > MAX_UPLOAD_GAP_MS);
  const resumption = useMutation({ mutationFn: () => resumeLocationSharing(run.id) });
  const isReachable = useConnectivity((state) => state.isServerReachable);
  if (!hasGap) return null;
  // With no signal there is nothing for the driver to fix.
  if (!isReachable) return <Banner icon="locate" title={UPLOAD_GAP_TITLE} />;

  return (
    <>
      <Banner icon="locate" title={UPLOAD_GAP_TITLE} detail="Your location is not getting through.">
        <Button label="Check location" isBusy={resumption.isPending} onPress={resumption.mutate} />
      </Banner>
      <LocationAccessBanner access={resumption.data} />
    </>
  );
}
