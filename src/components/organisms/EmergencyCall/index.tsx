import type { ReactElement } from 'react';

import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { Linking } from 'react-native';

import { Button, Text } from '@/components/atoms';
import { useDevice } from '@/hooks/useRuntime';

// Mobile networks take 112 nearly everywhere. These countries are better served by their own.
const COUNTRIES_BY_NUMBER = {
  '000': 'AU',
  '100': 'IL',
  '110': 'CN JP TW',
  '111': 'NZ',
  '123': 'CO',
  '133': 'CL',
  '190': 'BR',
  '191': 'TH',
  '911': 'AR CA CR DO EC GU JO MX PA PH PR PY SV US UY VI',
  '999': 'AE BD BH GB HK KE MY QA SG',
};

export function EmergencyCall(): ReactElement {
  const country = useDevice().locale.country();
  const [number = '112'] =
    Object.entries(COUNTRIES_BY_NUMBER).find(([, countries]) =>
      countries.split(' ').includes(country),
    ) ?? [];
  const [failed, setFailed] = useState(false);
  return (
    <>
      <Button
        icon={Phone}
        label={`Call ${number}`}
        // Not asked first: Android can say no to a number that it would dial.
        onPress={() => void Linking.openURL(`tel:${number}`).catch(() => setFailed(true))}
        variant="outline"
      />
      {failed && (
        <Text centered role="alert" selectable variant="title">
          The dialer did not open. Dial {number}.
        </Text>
      )}
    </>
  );
}
