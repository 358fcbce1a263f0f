import type { Geo } from '@cordon/contract/geo';
import type { Job } from '@cordon/contract/jobs/job';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { ReactElement } from 'react';

import Crosshair from 'lucide-react-native/icons/crosshair';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { IconButton } from '@/components/atoms';
import { SitePin } from '@/components/molecules';
import { useAlerts } from '@/hooks/alerts';
import { useMember } from '@/hooks/useMember';
import { useDevice } from '@/hooks/useRuntime';
import { fixOf } from '@/wording/alerts';

import { MemberMarker, OwnMarker } from './markers';

const SITE_SPAN_KM = 0.45;

interface Props {
  /** Someone to look at, in place of the site or an alert. */
  focus: Geo | undefined;
  job: Job;
  onFocus(point: Geo | undefined): void;
  seats: Pick<Assignment, 'memberId' | 'memberName'>[];
}

export function TeamMap({ focus, job, onFocus, seats }: Props): ReactElement {
  const { Circle, MapView, Marker } = useDevice().maps;
  const { colors, dark } = useTheme();
  const { id: ownId } = useMember();
  const alerts = useAlerts().filter(
    ({ jobId, memberId }) => jobId === job.id && memberId !== ownId,
  );
  // Someone in trouble stays on the map after losing their seat.
  const names = new Map(
    [...seats, ...alerts].map(({ memberId, memberName }) => [memberId, memberName]),
  );
  names.delete(ownId);
  const center = focus ?? alerts.map(fixOf).find(Boolean) ?? job.geo;

  return (
    <>
      <MapView
        center={center}
        dark={dark}
        label="Team map"
        spanKm={Math.max(SITE_SPAN_KM, (job.postRadiusM ?? 0) / 400)}
      >
        {job.postRadiusM !== null && (
          <Circle center={job.geo} color={colors.accent} radiusM={job.postRadiusM} />
        )}
        <Marker geo={job.geo} label="The site">
          <SitePin />
        </Marker>
        {[...names].map(([memberId, name]) => (
          <MemberMarker
            alert={alerts.find((alert) => alert.memberId === memberId)}
            jobId={job.id}
            key={memberId}
            memberId={memberId}
            name={name}
          />
        ))}
        <OwnMarker />
      </MapView>
      {focus && (
        <View style={[styles.recenter, { backgroundColor: colors.card, borderColor: colors.line }]}>
          <IconButton
            icon={Crosshair}
            label="Center the map again"
            onPress={() => onFocus(undefined)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recenter: {
    borderRadius: radius.round,
    borderWidth: 1,
    position: 'absolute',
    right: space.md,
    top: space.md,
  },
});
