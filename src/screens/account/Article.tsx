import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { ContactCard } from './ContactCard';
import { TextSection } from './TextSection';

interface ArticleProps<SectionName extends string> {
  title: string;
  sections: Record<SectionName, { title: string; text: string }>;
  /** Also sets the order of the sections. */
  icons: Record<SectionName, LucideIcon>;
}

/** A screen of text sections that ends with the operator's contact. */
export function Article<SectionName extends string>({
  title,
  sections,
  icons,
}: ArticleProps<SectionName>): ReactElement {
  const sectionNames = Object.keys(icons) as SectionName[];
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollBody>
        {sectionNames.map((name) => (
          <TextSection
            key={name}
            icon={icons[name]}
            title={sections[name].title}
            text={sections[name].text}
          />
        ))}
        <ContactCard />
      </ScrollBody>
    </Screen>
  );
}
