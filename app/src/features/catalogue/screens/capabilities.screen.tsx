import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/button';
import { LinkCard } from '@/components/content/card';
import { CardList } from '@/components/content/card-list';
import { TabTitle } from '@/components/pages/page';
import { Txt } from '@/components/base/txt';
import { countOf } from '@/core/wording';
import { useCapabilities } from '../api/catalogue.api';
import { timingText } from '../lib/capability-text';
import { useCapabilityPrompt } from '../hooks/use-capability-prompt';

export function CapabilitiesScreen(): ReactElement {
  const capabilities = useCapabilities();
  const { prompt, edit } = useCapabilityPrompt();
  return (
    <CardList
      query={capabilities}
      header={
        <TabTitle
          title="Capabilities"
          subtitle={capabilities.data && countOf(capabilities.data.length, 'capability', 'capabilities')}
          action={<RoundButton writes label="Add capability" icon="add" look="strong" onPress={edit} />}
        />
      }
      card={(capability) => (
        <LinkCard icon="timer-outline" title={capability.name} onPress={() => edit(capability.id)}>
          <Txt as="small" colour="muted">
            {timingText(capability)}
          </Txt>
        </LinkCard>
      )}
      empty={prompt}
    />
  );
}
