import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, READING_WIDTH, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Column, IconButton, Row, Text } from '@/components/atoms';
import { useStored } from '@/hooks/useRuntime';

import { DuressButton } from '../DuressButton';

interface Props {
  children: ReactNode;
  /** A stray tap outside does not close it, since that would lose what was typed. */
  firm?: boolean;
  onClose(): void;
  title: string;
}

/** Open for as long as it is rendered. Its content is drawn outside its screen's contexts. */
export function Sheet({ children, firm, onClose, title }: Props): ReactElement {
  const { colors } = useTheme();
  const { bottom, top } = useSafeAreaInsets();
  const jobInField = useStored(({ fieldMode }) => fieldMode.jobId);
  const sheet = useRef<BottomSheetModal>(null);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      }).remove;
    }
  }, []);

  return (
    <BottomSheetModal
      accessibilityLabel={null}
      accessibilityRole={null}
      accessible={false}
      backdropComponent={firm ? FirmBackdrop : Backdrop}
      backgroundComponent={null}
      // A drag inside belongs to the date wheel or the map there.
      enableContentPanningGesture={false}
      handleComponent={null}
      // It also fires after this sheet is gone, when the screen may have opened the next one.
      onDismiss={() => sheet.current && onClose()}
      ref={sheet}
      stackBehavior="push"
      style={[styles.sheet, { backgroundColor: colors.page }]}
      topInset={top + space.xl}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          aria-label={title}
          aria-modal
          role="dialog"
          style={[styles.content, { paddingBottom: bottom + space.lg }]}
        >
          <Row>
            {jobInField && <DuressButton compact jobId={jobInField} />}
            <Text grow role="heading" variant="title">
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} tone="quiet" />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function FirmBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} accessible={false} pressBehavior="none" />;
}

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', maxWidth: READING_WIDTH, padding: space.lg, width: '100%' },
  sheet: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
});
