import type { ComponentProps, ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { Button, Text } from '@/components/atoms';
import { useOffline } from '@/hooks/useRuntime';

/** For what cannot wait in the outbox, such as applying, posting and paying. */
export function OnlineButton({ disabled, ...button }: ComponentProps<typeof Button>): ReactElement {
  const offline = useOffline();
  return (
    <>
      <Button {...button} disabled={disabled || offline} />
      {offline && (
        <Text centered style={styles.reason} variant="caption">
          This needs a connection.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ reason: { width: '100%' } });
