import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { IconText } from '../../components/IconText';
import { useFormatters } from '../../hooks/useFormatters';

export interface NeedLocationProps {
  regionName: string;
  distanceKm?: number | null;
}

const noBreakSpace = '\u00a0';

export function NeedLocation({ regionName, distanceKm = null }: NeedLocationProps): ReactElement {
  const { formatDistance } = useFormatters();
  const distance =
    distanceKm === null ? null : formatDistance(distanceKm).replace(' ', noBreakSpace);
  return <IconText icon={MapPin} text={distance ? `${regionName} · ${distance}` : regionName} />;
}
