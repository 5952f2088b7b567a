import { organisationEndpoints } from '@resource-booking/domain/organisations.contract';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { FieldPanel } from '@/components/content/card';
import { ChoicePicker } from '@/components/forms/choice-picker';
import { SubmitBlock } from '@/components/forms/editor';
import { EntryPage } from '@/components/pages/entry-page';
import { LabelledField } from '@/components/forms/field';
import { Row } from '@/components/base/layout';
import { StepLabel } from '@/components/content/step-label';
import { FormText } from '@/components/forms/text-field';
import { Txt } from '@/components/base/txt';
import { deviceZone } from '@/core/device-zone';
import { useStack } from '@/hooks/use-stack';
import { useWriteForm } from '@/hooks/use-write-form';
import { useAccount } from '@/store/account.store';
import { createOrganisation } from '../api/organisations.api';
import { CodeCard } from '../components/code-card';
import { PublicSwitch } from '../components/public-switch';
import { zoneChoices } from '../lib/zone-choices';

const setFounding = (isFounding: boolean): void => void useAccount.setState({ isFounding });

export function OrgCreateScreen(): ReactElement {
  const stack = useStack();
  const [zones] = useState(zoneChoices);
  const form = useWriteForm({
    schema: organisationEndpoints.createOrganisation.body,
    values: { name: '', timeZone: deviceZone(), isPublic: false },
    send: createOrganisation,
  });

  const isFounding = form.isSaving || form.isSaved;
  useEffect(() => {
    setFounding(isFounding);
    return () => setFounding(false);
  }, [isFounding]);

  const steps = (
    <Row wrap gap="xl">
      <StepLabel number={1} title="Details" state={form.reply ? 'done' : 'current'} />
      <StepLabel number={2} title="Invite" state={form.reply ? 'current' : 'later'} />
    </Row>
  );

  if (form.reply) {
    return (
      <EntryPage eyebrow="New organisation" headline={'Hand out\nyour code.'}>
        {steps}
        <CodeCard organisation={form.reply} />
        <Txt colour="soft">Members enter it to join. It stays on your Organisation tab.</Txt>
        <Button label="Continue" onPress={() => setFounding(false)} />
      </EntryPage>
    );
  }
  return (
    <EntryPage eyebrow="New organisation" headline="Set it up once." onBack={stack.goBack}>
      {steps}
      <FieldPanel>
        <FormText
          control={form.control}
          name="name"
          label="Organisation name"
          icon="business-outline"
          autoCapitalize="words"
        />
        <Controller
          control={form.control}
          name="timeZone"
          render={({ field, fieldState }) => (
            <LabelledField
              label="Time zone"
              hint="Every slot follows this clock. It cannot be changed later."
              error={fieldState.error?.message}
            >
              <ChoicePicker label="Time zone" choices={zones} value={field.value} onChange={field.onChange} />
            </LabelledField>
          )}
        />
        <Controller
          control={form.control}
          name="isPublic"
          render={({ field }) => <PublicSwitch value={!!field.value} onChange={field.onChange} />}
        />
        <SubmitBlock form={form} label="Create" />
      </FieldPanel>
    </EntryPage>
  );
}
