import type { ReactElement } from 'react';
import { RoundButton } from '../../../components/button';
import { LinkCard } from '../../../components/card';
import { CardList } from '../../../components/card-list';
import { TabTitle } from '../../../components/page';
import { Txt } from '../../../components/txt';
import { countOf } from '../../../core/wording';
import { useCapabilities } from '../api/catalogue.api';
import { timingText } from '../components/capability-text';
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
