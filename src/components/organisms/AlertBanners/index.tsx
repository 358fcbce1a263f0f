import type { ReactElement } from 'react';

import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useAlerts, useConfirmReceipts } from '@/hooks/alerts';
import { useMember } from '@/hooks/useMember';

import { AlertBanner } from './AlertBanner';
import { OwnAlert } from './OwnAlert';

/** Above every screen: the member's own alert, and the most urgent of anyone else's. */
export function AlertBanners(): ReactElement {
  const { id } = useMember();
  const { height } = useWindowDimensions();
  const alerts = useAlerts();
  const others = alerts.filter(({ memberId }) => memberId !== id);
  useConfirmReceipts(others);
  return (
    <ScrollView style={[styles.banners, { maxHeight: height / 2 }]}>
      <OwnAlert alerts={alerts.filter(({ memberId }) => memberId === id)} />
      {others[0] && <AlertBanner alert={others[0]} more={others.length - 1} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ banners: { flexGrow: 0, flexShrink: 0 } });
