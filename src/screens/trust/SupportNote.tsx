import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';

import { Band } from '../../components/Band';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/tones';

interface SupportNoteProps {
  tone: Tone;
  title: string;
  text: string;
}

export function SupportNote({ tone, title, text }: SupportNoteProps): ReactElement {
  return (
    <Band tone={tone} icon={Headset} text={title}>
      <Text selectable>{text}</Text>
    </Band>
  );
}
