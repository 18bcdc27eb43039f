import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { ArticleSection } from './ArticleSection';
import { OperatorCard } from './OperatorCard';

interface Passage {
  title: string;
  text: string;
}

interface ArticleProps<SectionName extends string> {
  content: { title: string; summary: Passage; sections: Record<SectionName, Passage> };
  icon: LucideIcon;
  /** Also sets the order of the sections. */
  sectionIcons: Record<SectionName, LucideIcon>;
}

/** A screen with a summary, sections that expand, and the operator's contact. */
export function Article<SectionName extends string>({
  content: { title, summary, sections },
  icon,
  sectionIcons,
}: ArticleProps<SectionName>): ReactElement {
  const sectionNames = Object.keys(sectionIcons) as SectionName[];
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollBody>
        <HeroCard
          title={summary.title}
          message={summary.text}
          illustration={<Icon icon={icon} size={32} color="white" />}
        />
        <RowGroup>
          {sectionNames.map((name) => (
            <ArticleSection key={name} icon={sectionIcons[name]} {...sections[name]} />
          ))}
        </RowGroup>
        <OperatorCard />
      </ScrollBody>
    </Screen>
  );
}
