import { organisationEndpoints } from '@resource-booking/domain/contract/organisations.contract';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { FieldPanel } from '@/components/content/card';
import { StepLabel } from '@/components/content/step-label';
import { Button } from '@/components/controls/button';
import { Loaded } from '@/components/feedback/loaded';
import { SubmitBlock } from '@/components/forms/editor';
import { LabelledField, PickerOpener } from '@/components/forms/field';
import { FormText } from '@/components/forms/text-field';
import { EntryPage } from '@/components/pages/entry-page';
import { deviceZone } from '@/core/device-zone';
import { zoneText } from '@/core/wording';
import { useStack } from '@/hooks/use-stack';
import { useSubmitForm } from '@/hooks/use-submit-form';
import { useAccount } from '@/store/account.store';
import { createOrganisation, enterAsManager, useOrganisation } from '../api/organisations.api';
import { CodeCard } from '../components/code-card';
import { PublicSwitch } from '../components/public-switch';
import { ZoneSheet } from '../components/zone-sheet';

const setFounding = (isFounding: boolean): void => void useAccount.setState({ isFounding });

function Steps({ isCreated }: { isCreated?: boolean }): ReactElement {
  return (
    <Row wrap gap="xl">
      <StepLabel number={1} title="Details" state={isCreated ? 'done' : 'current'} />
      <StepLabel number={2} title="Invite" state={isCreated ? 'current' : 'later'} />
    </Row>
  );
}

function InviteStep(): ReactElement {
  return (
    <EntryPage eyebrow="New organisation" headline={'Hand out\nyour code.'}>
      <Steps isCreated />
      <Loaded query={useOrganisation()}>
        {(organisation) => (
          <>
            <CodeCard organisation={organisation} />
            <Txt colour="soft">Members enter it to join. It stays on your Organisation tab.</Txt>
            <Button
              label="Continue"
              onPress={() => {
                enterAsManager(organisation);
                setFounding(false);
              }}
            />
          </>
        )}
      </Loaded>
    </EntryPage>
  );
}

export function OrgCreateScreen(): ReactElement {
  const stack = useStack();
  const [isChoosingZone, setChoosingZone] = useState(false);
  const form = useSubmitForm({
    name: 'organisation',
    schema: organisationEndpoints.createOrganisation.body,
    values: { name: '', timeZone: deviceZone(), isPublic: false },
    send: createOrganisation,
    wording: { doing: 'Creating the organisation', done: 'Organisation created' },
    doneText: () => null,
  });

  const isFounding = form.isBusy || form.isDone;
  useEffect(() => {
    setFounding(isFounding);
    return () => setFounding(false);
  }, [isFounding]);

  if (form.isDone) return <InviteStep />;
  return (
    <EntryPage eyebrow="New organisation" headline="Set it up once." onBack={stack.goBack}>
      <Steps />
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
              hint="Every slot follows this clock. You can correct it until the first booking."
              error={fieldState.error?.message}
            >
              <PickerOpener
                label="Time zone"
                text={zoneText(field.value)}
                icon="chevron-down"
                onPress={() => setChoosingZone(true)}
              />
              {isChoosingZone && (
                <ZoneSheet
                  onChoose={(zone) => {
                    field.onChange(zone);
                    setChoosingZone(false);
                  }}
                  onClose={() => setChoosingZone(false)}
                />
              )}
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
