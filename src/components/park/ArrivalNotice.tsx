import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../ui/Banner';
import type { Arrival } from './useArrival';
import { useFill } from './useFill';

const TAKEN = { title: undefined, text: undefined, url: undefined, again: undefined };

/** Brings what arrives into the form, and says what could not be read. */
export function ArrivalNotice({ arrival }: { arrival: Arrival | null }): ReactElement {
  const navigation = useNavigation<ScreenProps<'Park'>['navigation']>();
  const { fill, question } = useFill();
  const [last, setLast] = useState(arrival);
  if (arrival && arrival !== last) setLast(arrival);
  const [dismissed, setDismissed] = useState<Arrival | null>(null);

  useEffect(() => {
    if (!arrival) return;
    fill(arrival.fields);
    // Out of the address bar too, so that a reload does not bring it in again.
    navigation.setParams(TAKEN);
  }, [arrival, fill, navigation]);

  return (
    <>
      {last?.problem && last !== dismissed && (
        <Banner text={last.problem} onDismiss={() => setDismissed(last)} />
      )}
      {question}
    </>
  );
}
