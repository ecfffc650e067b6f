import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useSnapshot } from '../../api/snapshot';
import { BedDetail } from '../../components/garden/BedDetail';
import { MissingBed } from '../../components/garden/MissingBed';
import { useLatestValue } from '../../hooks/useLatestValue';
import { useRouteParams } from '../../navigation/useRouteParams';

/** Closes itself when its bed is deleted, and keeps drawing that bed during the transition. */
export function BedScreen(): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { bedId } = useRouteParams<'Bed'>();
  const currentBed = useSnapshot(({ beds }) => beds.find(({ id }) => id === bedId) ?? null);
  const bed = useLatestValue(currentBed);
  const shouldClose = isFocused && bed !== null && currentBed === null;

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return bed ? <BedDetail key={bedId} bed={bed} /> : <MissingBed />;
}
